import { screen } from '@testing-library/react-native';
import { createSignedInPhone, press } from '../support/renderApp';

async function createAdvisorPhone() {
  const phone = await createSignedInPhone({ user: { role: 'advisor' } });
  phone.server.addRecord('/advisors', {
    id: 'noor',
    name: 'Noor Saleh',
    openCaseCount: 3,
  });
  phone.server.addRecord('/advisor/unassigned-companies', {
    legalName: 'Oryx Studio',
    jurisdictionType: 'freezone',
    jurisdiction: 'dmcc',
    openCaseTypes: [],
    createdAt: '2027-01-04T06:00:00Z',
  });
  return phone;
}

test('an advisor starts on the queue, with a count per tab', async () => {
  (await createAdvisorPhone()).start();

  expect(await screen.findByText('With client 6')).toBeTruthy();
});

test('says so when another advisor has claimed the company first', async () => {
  const { server, start } = await createAdvisorPhone();
  server.overrides.set('claimCompany', () => [
    422,
    { code: 'company_already_claimed' },
  ]);
  start();
  await press('Unassigned', 'tab');

  await press('Claim: Oryx Studio');

  expect(
    await screen.findByText('Another advisor has just claimed this company.'),
  ).toBeTruthy();
});

test('hands a client to the selected colleague', async () => {
  const { server, start } = await createAdvisorPhone();
  start();
  await press('Clients');
  await press(/Palm Studio FZCO/);
  await press(/Hand over/);
  await press(/Noor Saleh/, 'radio');

  await press('Hand over client');

  await screen.findByText('Handed over to Noor Saleh');
  expect(
    server.requests.find(({ operationId }) => operationId === 'handOverCompany')
      .body,
  ).toEqual({ advisorId: 'noor' });
});
