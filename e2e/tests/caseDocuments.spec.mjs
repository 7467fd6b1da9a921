import {
  advanceCase,
  reviewDocument,
  uploadDocument,
} from '../../server/dev/caseActions.js';
import {
  createRenewalCase,
  createSetupCase,
  createVisaCase,
} from '../../server/test/support/cases.js';
import { HEIC_FILE, PDF_FILE } from '../../server/test/support/files.js';
import { createPerson } from '../../server/test/support/people.js';
import { readBody } from '../support/backend.mjs';
import {
  buildPdf,
  createParties,
  moveCase,
  openCaseAsAdvisor,
} from '../support/cases.mjs';
import { expect, test } from '../support/fixtures.mjs';

const MEGABYTE = 1024 * 1024;

async function openRenewalCase(phone, backend) {
  const owner = await backend.createOwner();
  await createRenewalCase(owner);
  await phone.open(owner);
  await phone.press(/^Licence renewal.*Submitted/);
}

test('acceptance 10: the client uploads the passport that the advisor requests', async ({
  createPhone,
  backend,
}) => {
  const owner = await backend.createOwner({ legalName: 'Falcon Print FZE' });
  await createRenewalCase(owner);
  const [clientPhone, advisorPhone] = [
    await createPhone(),
    await createPhone(),
  ];
  await clientPhone.open(owner);
  await clientPhone.press(/^Licence renewal.*Submitted/);

  await openCaseAsAdvisor(advisorPhone, backend, 'Falcon Print FZE');
  await moveCase(advisorPhone, 'Move to review');
  await advisorPhone.press('More');
  await advisorPhone.pressText('Wait for documents');
  await advisorPhone.press('Confirm');
  await advisorPhone.press('Request a document');
  await advisorPhone.select('Document', 'Passport copy');
  await advisorPhone.fill('Whose is it? (optional)', 'Arjun Mehta');
  await advisorPhone.press('Send request');

  await expect(clientPhone.getText('In review: your turn')).toBeVisible();
  await clientPhone.press('Upload: Passport copy, Arjun Mehta');
  await clientPhone.attachFile(buildPdf('passport.pdf', 2 * MEGABYTE));

  await expect(clientPhone.getText('Uploaded')).toBeVisible();
  await expect(advisorPhone.getText('passport.pdf · 2.0 MB')).toBeVisible();
});

test('acceptance 11: a 12 MB file is refused with the size message', async ({
  phone,
  backend,
}) => {
  await openRenewalCase(phone, backend);

  await phone.press('Upload: Lease');
  await phone.attachFile(buildPdf('lease.pdf', 12 * MEGABYTE));

  await expect(phone.getText(/^Files must be 10 MB or less/)).toBeVisible();
});

test('explains why HEIC bytes named as a JPG are refused', async ({
  phone,
  backend,
}) => {
  await openRenewalCase(phone, backend);

  await phone.press('Upload: Lease');
  await phone.attachFile({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: HEIC_FILE,
  });

  await expect(phone.getText(/^Files must be PDF, JPG or PNG/)).toBeVisible();
});

test('retries a failed upload without picking the file again', async ({
  phone,
  backend,
}) => {
  await openRenewalCase(phone, backend);
  await phone.page.route('**/documents/*/file', route => route.abort(), {
    times: 1,
  });
  await phone.press('Upload: Lease');
  await phone.attachFile(buildPdf('lease.pdf'));

  await phone.press('Try again');

  await expect(phone.getText('lease.pdf · 2 KB')).toBeVisible();
});

test('reuses a passport that was accepted in another case', async ({
  phone,
  backend,
}) => {
  const { owner, advisor } = await createParties(backend);
  const {
    documents: [passport],
  } = await createSetupCase(owner);
  await readBody(uploadDocument(owner, passport, PDF_FILE, 'layla.pdf'));
  await readBody(reviewDocument(advisor, passport, 'accepted'));
  await advanceCase(
    advisor,
    await createVisaCase(
      owner,
      await createPerson(owner, { fullName: passport.label }),
    ),
    'awaiting_documents',
  );
  await phone.open(owner);
  await phone.pressText('Investor visa');

  await phone.press('Use an earlier file: Passport copy');
  await phone.pressText('layla.pdf');

  await expect(phone.getText('Uploaded')).toBeVisible();
});
