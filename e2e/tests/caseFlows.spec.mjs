import { addDays } from '../../server/domain/src/dates.js';
import { createPerson } from '../../server/test/support/people.js';
import { publishDay, selectDate } from '../support/appointments.mjs';
import { buildPdf, moveCase, openCaseAsAdvisor } from '../support/cases.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { fillSetupForm } from '../support/setupForm.mjs';

const STAGE_ACTIONS = ['Move to review', 'Mark as applied', 'Mark as approved'];

async function startCompany(phone, backend, tradeName) {
  await phone.open(await backend.createUser());
  await phone.press('Start a company');
  await phone.pressText('Free zone setup');
  await fillSetupForm(phone, ['60', '40'], tradeName);
  await phone.press('Submit request');
  await expect(phone.getText('With the authority')).toBeVisible();
}

async function attachResultAndComplete(phone, fileName) {
  await phone.press('Attach');
  await phone.attachFile(buildPdf(fileName));
  await expect(phone.getText(`${fileName} · 2 KB`)).toBeVisible();
  await phone.press('Complete case');
}

test('a new account gets from "Start a company" to a downloaded licence and a countdown', async ({
  createPhone,
  backend,
}) => {
  test.slow();
  const [clientPhone, advisorPhone] = [
    await createPhone(),
    await createPhone(),
  ];
  await startCompany(clientPhone, backend, 'Oryx Robotics');
  await clientPhone.press('Upload: Passport copy, Layla Mansour');
  await clientPhone.attachFile(buildPdf('passport.pdf'));

  await openCaseAsAdvisor(advisorPhone, backend, 'Oryx Robotics');
  await advisorPhone.press('Accept: Passport copy, Layla Mansour');
  await moveCase(advisorPhone, ...STAGE_ACTIONS);
  await advisorPhone.press('Complete case');
  await advisorPhone.fill('Legal name', 'Oryx Robotics FZCO');
  await advisorPhone.fill('Licence number', 'DMCC-90412');
  await advisorPhone.pickDate('Licence issue date', backend.currentDate);
  await advisorPhone.pickDate(
    'Licence expiry date',
    addDays(backend.currentDate, 365),
  );
  await attachResultAndComplete(advisorPhone, 'licence.pdf');

  await expect(
    clientPhone.getValueRow('Licence number', 'DMCC-90412'),
  ).toBeVisible();
  await clientPhone.press('Download: Trade licence');
  const download = clientPhone.page.waitForEvent('download');
  await clientPhone.press('Share');
  expect((await download).suggestedFilename()).toBe('licence.pdf');
  await clientPhone.press('Go back');
  await clientPhone.press('Go to your company');
  await expect(clientPhone.getText(/Expires in 365 days/)).toBeVisible();
});

test('a cancelled formation offers a prefilled new request', async ({
  phone,
  backend,
}) => {
  await startCompany(phone, backend, 'Saker Media');
  await phone.press('Cancel request');
  await phone.press('Cancel request');
  await phone.press('Go back');

  await phone.press('Start a new request');
  await phone.press('Start request');
  await phone.press('Continue');

  await expect(phone.getControl('First choice', 'textbox')).toHaveValue(
    'Saker Media',
  );
});

test('a visa goes through an appointment to issued', async ({
  createPhone,
  backend,
}) => {
  test.slow();
  const [clientPhone, advisorPhone] = [
    await createPhone(),
    await createPhone(),
  ];
  const appointmentDate = await publishDay(backend, 30);
  const owner = await backend.createOwner();
  await createPerson(owner, { fullName: 'Nadia Karim' });
  await clientPhone.open(owner);
  await clientPhone.openTab('Services');
  await clientPhone.pressText('Residence visa');
  await clientPhone.press('Start request');
  await clientPhone.select('Applicant', 'Nadia Karim');
  await clientPhone.press('Continue');
  await clientPhone.select('Visa type', 'Investor visa');
  await clientPhone.press('Continue');
  await clientPhone.press('Submit request');
  await clientPhone.pressText('Book an appointment');
  await selectDate(clientPhone, appointmentDate);
  await clientPhone.press(/^15:00/, 'radio');
  await clientPhone.press('Confirm appointment');
  await expect(clientPhone.getText('Meeting with Sara Khalil')).toBeVisible();

  await openCaseAsAdvisor(advisorPhone, backend, 'Nadia Karim');
  await advisorPhone.press('Entry permit', 'checkbox');
  await expect(clientPhone.getText('1 of 4 done')).toBeVisible();
  await moveCase(advisorPhone, ...STAGE_ACTIONS);
  await advisorPhone.press('Complete case');
  await advisorPhone.pickDate(
    'Visa expiry date',
    addDays(backend.currentDate, 730),
  );
  await attachResultAndComplete(advisorPhone, 'visa.pdf');

  await clientPhone.press('Go back');
  await clientPhone.openTab('Visas');
  await expect(
    clientPhone.getControl(/Nadia Karim.*Residence visa.*Issued/),
  ).toBeVisible();
});
