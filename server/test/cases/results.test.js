import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody, scopeToCompany } from '../../dev/actors.js';
import {
  advanceCase,
  changeStage,
  completeCase,
} from '../../dev/caseActions.js';
import {
  buildSetupRequest,
  createCase,
  createParties,
  createRenewalCase,
  createSetupCase,
  createVisaCase,
} from '../support/cases.js';
import { PDF_FILE } from '../support/files.js';
import { createPerson } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const LICENCE = {
  legalName: 'Sandline Labs FZCO',
  licenceNo: 'DMCC-77120',
  licenceIssueDate: '2027-05-30',
  licenceExpiry: '2028-05-29',
};
const REGISTRATION_FORM = {
  incorporationDate: '2027-01-05',
  pastTurnover: '400000',
  expectedTurnover: '50000',
  businessDescription: 'Design',
  signatoryName: 'Layla Mansour',
};

const getCompany = owner => readBody(owner.get(''));

function buildMainlandRequest() {
  return {
    type: 'mainland_setup',
    formData: {
      ...buildSetupRequest().formData,
      jurisdiction: 'sharjah',
      legalForm: 'llc',
    },
  };
}

async function startFormation(request) {
  const client = await server.createUser();
  const serviceCase = await readBody(client.post('/formations', request));
  const owner = scopeToCompany(client, { id: serviceCase.companyId });
  return { owner, advisor: await server.createAdvisor(owner), serviceCase };
}

test('licenses a mainland company in formation', async () => {
  const { owner, advisor, serviceCase } = await startFormation(
    buildMainlandRequest(),
  );

  await readBody(completeCase(advisor, serviceCase, LICENCE, PDF_FILE));

  const { status, legalName, jurisdictionType, licenceIssueDate } =
    await getCompany(owner);
  assert.deepEqual(
    [status, legalName, jurisdictionType, licenceIssueDate],
    ['licensed', 'Sandline Labs FZCO', 'mainland', '2027-05-30'],
  );
});

test('takes the jurisdiction of a new request after a cancelled formation', async () => {
  const { owner, serviceCase } = await startFormation(buildSetupRequest());
  await readBody(changeStage(owner, serviceCase, 'cancelled'));

  await readBody(owner.post('/cases', buildMainlandRequest()));

  const { status, jurisdiction } = await getCompany(owner);
  assert.deepEqual([status, jurisdiction], ['in_formation', 'sharjah']);
});

test('refuses a renewal for a company in formation', async () => {
  const { owner } = await startFormation(buildSetupRequest());

  const { body } = await owner.post('/cases', {
    type: 'licence_renewal',
    formData: LICENCE,
  });

  assert.equal(body.code, 'company_not_licensed');
});

test('creates a second company from the setup case of a licensed company', async () => {
  const { owner, advisor } = await createParties(server);

  await readBody(
    completeCase(advisor, await createSetupCase(owner), LICENCE, PDF_FILE),
  );

  const { items } = await readBody(owner.root.get('/companies'));
  assert.deepEqual(
    items.map(({ legalName, licenceNo }) => [legalName, licenceNo]),
    [
      ['Palm Studio FZCO', 'IFZA-48213'],
      ['Sandline Labs FZCO', 'DMCC-77120'],
    ],
  );
});

test('requires the result file', async () => {
  const { owner, advisor } = await createParties(server);
  const serviceCase = await createSetupCase(owner);
  await advanceCase(advisor, serviceCase, 'approved');

  const { body } = await changeStage(advisor, serviceCase, 'completed', {
    result: LICENCE,
  });

  assert.equal(body.code, 'result_file_required');
});

test('moves the licence expiry on a renewal', async () => {
  const { owner, advisor } = await createParties(server);

  await readBody(
    completeCase(
      advisor,
      await createRenewalCase(owner),
      { licenceExpiry: '2029-02-10' },
      PDF_FILE,
    ),
  );

  assert.equal((await getCompany(owner)).licenceExpiry, '2029-02-10');
});

test('refuses a renewal that does not extend the licence', async () => {
  const { owner, advisor } = await createParties(server);

  const { body } = await completeCase(
    advisor,
    await createRenewalCase(owner),
    { licenceExpiry: '2028-02-10' },
    PDF_FILE,
  );

  assert.deepEqual(body.fields, { licenceExpiry: 'expiry_not_extended' });
});

test("issues the person's visa", async () => {
  const { owner, advisor } = await createParties(server);
  const person = await createPerson(owner);

  await readBody(
    completeCase(
      advisor,
      await createVisaCase(owner, person),
      { visaExpiry: '2029-05-31' },
      PDF_FILE,
    ),
  );

  const { visaStatus, visaExpiry } = await readBody(
    owner.get(`/people/${person.id}`),
  );
  assert.deepEqual([visaStatus, visaExpiry], ['issued', '2029-05-31']);
});

test("issues the person's Emirates ID", async () => {
  const { owner, advisor } = await createParties(server);
  const { id: personId } = await createPerson(owner);

  await readBody(
    completeCase(
      advisor,
      await createCase(owner, 'emirates_id', { personId }),
      { eidExpiry: '2029-05-31' },
    ),
  );

  assert.equal(
    (await readBody(owner.get(`/people/${personId}`))).eidStatus,
    'issued',
  );
});

test("restores the person's visa status on a cancellation", async () => {
  const owner = await server.createOwner();
  const person = await createPerson(owner, { visaExpiry: '2027-07-01' });

  await readBody(
    changeStage(owner, await createVisaCase(owner, person), 'cancelled'),
  );

  assert.equal(
    (await readBody(owner.get(`/people/${person.id}`))).visaStatus,
    'issued',
  );
});

test('registers the company for VAT', async () => {
  const { owner, advisor } = await createParties(server, {
    vatRegistered: false,
    trn: null,
  });
  const result = {
    trn: '100 4821 3000 0003',
    vatRegistrationDate: '2027-06-01',
    vatPeriodEnd: '2027-08-31',
  };

  await readBody(
    completeCase(
      advisor,
      await createCase(owner, 'vat_registration', REGISTRATION_FORM),
      result,
      PDF_FILE,
    ),
  );

  const { vatRegistered, trn, vatPeriodEnd } = await getCompany(owner);
  assert.deepEqual(
    [vatRegistered, trn, vatPeriodEnd],
    [true, '100482130000003', '2027-08-31'],
  );
});

test('registers the company for corporate tax', async () => {
  const { owner, advisor } = await createParties(server);

  await readBody(
    completeCase(
      advisor,
      await createCase(owner, 'ct_registration', REGISTRATION_FORM),
      { ctTrn: '100482131000003' },
      PDF_FILE,
    ),
  );

  const { ctRegistered, ctTrn } = await getCompany(owner);
  assert.deepEqual([ctRegistered, ctTrn], [true, '100482131000003']);
});
