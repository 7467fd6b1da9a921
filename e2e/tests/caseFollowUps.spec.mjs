import { randomUUID } from 'node:crypto';
import {
  advanceCase,
  changeStage,
  completeCase,
} from '../../server/dev/caseActions.js';
import { createVisaCase } from '../../server/test/support/cases.js';
import { PDF_FILE } from '../../server/test/support/files.js';
import { createPerson } from '../../server/test/support/people.js';
import { readBody } from '../support/backend.mjs';
import { createParties, openCaseAsAdvisor } from '../support/cases.mjs';
import { expect, test } from '../support/fixtures.mjs';

/** The company's name is unique, so that the advisor's search finds one case. */
async function createVisaParties(backend) {
  const legalName = `Oryx ${randomUUID().slice(0, 8)}`;
  const parties = await createParties(backend, { legalName });
  const person = await createPerson(parties.owner, {
    fullName: 'Rania Aziz',
    passportNo: 'K5520871',
  });
  const visaCase = await createVisaCase(parties.owner, person);
  return { ...parties, legalName, visaCase };
}

async function openServicesTab(phone, owner, tabName) {
  await phone.open(owner);
  await phone.openTab('Services');
  await phone.openTab(tabName);
}

test('the advisor sees the passport number of a visa case', async ({
  phone,
  backend,
}) => {
  const { legalName } = await createVisaParties(backend);

  await openCaseAsAdvisor(phone, backend, legalName);

  await expect(phone.getText('Passport K5520871')).toBeVisible();
});

test('a stage change succeeds when it is retried after a lost response', async ({
  phone,
  backend,
}) => {
  const { legalName } = await createVisaParties(backend);
  await openCaseAsAdvisor(phone, backend, legalName);
  await phone.page.route(
    '**/stage',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.press('Move to review');
  await phone.press('Confirm');
  await expect(phone.getText(/Your input is kept/)).toBeVisible();

  await phone.press('Confirm');

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('an advisor starts a conversation with a client', async ({
  phone,
  backend,
}) => {
  const { legalName, owner } = await createVisaParties(backend);
  await openCaseAsAdvisor(phone, backend, legalName);
  await phone.pressText(legalName);
  await phone.pressText('Start a new conversation');
  await phone.fill('Write a message', 'Welcome to Marsa');

  await phone.press('Send');

  await expect(phone.getText(/· Sent$/)).toBeVisible();
  expect((await readBody(owner.get('/threads'))).items).toHaveLength(1);
});

test('opening a case clears its notifications', async ({ phone, backend }) => {
  const { owner, advisor, visaCase } = await createVisaParties(backend);
  await advanceCase(advisor, visaCase, 'in_review');
  await phone.open(owner);
  await expect(phone.getControl('Notifications, 1 unread')).toBeVisible();

  await phone.pressText('Investor visa');
  await phone.press('Go back');

  await expect(phone.getControl('Notifications')).toBeVisible();
});

test('a cancelled case offers a prefilled new request', async ({
  phone,
  backend,
}) => {
  const { owner, visaCase } = await createVisaParties(backend);
  await readBody(changeStage(owner, visaCase, 'cancelled'));
  await openServicesTab(phone, owner, 'My cases');
  await phone.pressText('Investor visa');

  await phone.press('Apply again');
  await phone.press('Start request');

  await expect(phone.getControl(/^Applicant.*Rania Aziz/)).toBeVisible();
});

test('an issued visa offers the Emirates ID of its holder', async ({
  phone,
  backend,
}) => {
  const { owner, advisor, visaCase } = await createVisaParties(backend);
  await readBody(
    completeCase(advisor, visaCase, { visaExpiry: '2099-01-01' }, PDF_FILE),
  );
  await openServicesTab(phone, owner, 'My cases');
  await phone.pressText('Investor visa');

  await phone.press('Apply for an Emirates ID');
  await phone.press('Start request');

  await expect(phone.getControl(/^Applicant.*Rania Aziz/)).toBeVisible();
});

test('an owner removes a person', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await createPerson(owner, { fullName: 'Rania Aziz' });
  await openServicesTab(phone, owner, 'Visas');
  await phone.press('Actions for Rania Aziz');
  await phone.press('Remove from the list');

  await phone.press('Remove');

  await expect(phone.getText('No people yet')).toBeVisible();
});
