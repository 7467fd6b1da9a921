import { scopeToCompany } from '../../server/dev/actors.js';
import {
  advanceCase,
  changeStage,
  completeCase,
  reviewDocument,
  uploadDocument,
} from '../../server/dev/caseActions.js';
import {
  buildSetupRequest,
  createRenewalCase,
  createSetupCase,
} from '../../server/test/support/cases.js';
import { PDF_FILE } from '../../server/test/support/files.js';
import { readBody } from '../support/backend.mjs';
import { buildPdf, createParties } from '../support/cases.mjs';
import { test } from '../support/screenshotFixtures.mjs';

const scrollTo = (phone, text) =>
  phone.getText(text).evaluate(element => element.scrollIntoView());

async function startFormation(backend) {
  const client = await backend.createUser();
  const request = buildSetupRequest();
  request.formData.tradeNames[0] = 'Oryx Studio';
  const serviceCase = await readBody(client.post('/formations', request));
  const company = { id: serviceCase.companyId };
  return {
    serviceCase,
    owner: scopeToCompany(client, company),
    advisor: scopeToCompany(await backend.getSeededAdvisor(), company),
  };
}

test("client's visa case", async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await scrollTo(phone, t('home.openCases'));
  await capture('home-open-cases');
  await phone.pressText(t('visaTypes.employment.title'));
  await capture('case-visa');
  await scrollTo(phone, t('cases.visaSteps.title'));
  await capture('case-visa-steps');
  await phone.page.route('**/documents/*/file', route => route.abort());
  await phone.press(
    `${t('caseDocuments.upload')}: ${t('documentKinds.passport')}`,
  );
  await phone.attachFile(buildPdf('passport.pdf'));
  await phone.getControl(t('common.tryAgain')).waitFor();
  await capture('case-upload-failed');
});

test('reuse', async ({ phone, backend, t, capture }) => {
  const { owner, advisor } = await createParties(backend);
  const {
    documents: [passport],
  } = await createSetupCase(owner);
  await readBody(uploadDocument(owner, passport, PDF_FILE, 'passport.pdf'));
  await readBody(reviewDocument(advisor, passport, 'accepted'));
  await createRenewalCase(owner);
  await phone.open(owner);
  await phone.pressText(t('services.types.licence_renewal.title'));
  await phone.pressText(t('caseDocuments.reuse'));
  await capture('case-reuse');
  await phone.pressText('passport.pdf');
  await phone.getText(t('caseDocuments.replace')).waitFor();
  await capture('case-uploaded');
});

test('formation', async ({ phone, backend, t, capture }) => {
  const { owner, advisor, serviceCase } = await startFormation(backend);
  await phone.open(owner);
  await phone.getText(t('cases.stages.submitted')).waitFor();
  await capture('home-formation');
  await phone.pressText(t('services.types.free_zone_setup.title'));
  await phone.press(t('cases.cancel.action'));
  await capture('case-cancel');
  await advanceCase(advisor, serviceCase, 'with_authority');
  await changeStage(advisor, serviceCase, 'rejected', {
    note: 'All three trade names are taken. Please propose new ones.',
  });
  await phone.open(owner);
  await phone.getText(t('cases.formation.restartTitle')).waitFor();
  await capture('home-formation-rejected');
  await phone.pressText(t('services.types.free_zone_setup.title'));
  await capture('case-rejected');
});

test('completed case', async ({ phone, backend, t, capture }) => {
  const { owner, advisor, serviceCase } = await startFormation(backend);
  await phone.open(owner);
  await phone.pressText(t('services.types.free_zone_setup.title'));
  const licence = {
    legalName: 'Oryx Studio FZCO',
    licenceNo: 'DMCC-90412',
    licenceIssueDate: backend.currentDate,
    licenceExpiry: '2099-01-01',
  };
  await readBody(completeCase(advisor, serviceCase, licence, PDF_FILE));
  await phone.getText(t('cases.result')).waitFor();
  await capture('case-completed');
});

test("advisor's queue", async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededAdvisor());
  await phone.getText(/Elena Petrova/).waitFor();
  await capture('advisor-queue');
  await phone.openTab(t('advisor.queues.unassigned.title'));
  await capture('advisor-unassigned-empty');
  await phone.press(t('advisor.clients'));
  await capture('advisor-clients');
  await phone.pressText('Dune Coffee LLC');
  await capture('advisor-client');
  await phone.pressText(t('advisor.handOver'));
  await capture('advisor-hand-over');
});

test("advisor's review", async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededAdvisor());
  await phone.pressText(/Palm Studio FZCO.+Sandline Labs/);
  await capture('advisor-case');
  await scrollTo(phone, t('caseDocuments.title'));
  await capture('advisor-case-documents');
  await phone.press(t('caseDocuments.request'));
  await capture('advisor-request-document');
  await phone.press(t('common.close'));
  await phone.press(t('advisor.more'));
  await capture('advisor-stages');
  await phone.pressText(t('advisor.moves.rejected.action'));
  await phone.press(t('advisor.moves.rejected.action'));
  await capture('advisor-reject-invalid');
});

test("advisor's result form", async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededAdvisor());
  await phone.pressText(/Elena Petrova/);
  await scrollTo(phone, t('cases.visaSteps.title'));
  await capture('advisor-visa-steps');
  await phone.press(t('advisor.moves.completed.action'));
  await phone.getControl(t('caseDocuments.attach')).waitFor();
  await phone.press(t('advisor.moves.completed.action'));
  await capture('advisor-result-invalid');
});

// A second real advisor would receive the companies of other tests, so these lists are stubbed.
test('claim and hand-over', async ({ phone, backend, t, capture }) => {
  const stubList = (url, items) =>
    phone.page.route(url, route =>
      route.fulfill({ json: { items, nextCursor: null } }),
    );
  await stubList('**/api/advisors?*', [
    { id: 'noor', name: 'Noor Saleh', openCaseCount: 3 },
    { id: 'tariq', name: 'Tariq Rahman', openCaseCount: 11 },
  ]);
  await stubList('**/api/advisor/unassigned-companies*', [
    {
      id: 'oryx',
      legalName: 'Oryx Studio',
      jurisdiction: 'dmcc',
      jurisdictionType: 'freezone',
      openCaseTypes: ['free_zone_setup'],
      createdAt: new Date().toISOString(),
    },
  ]);
  await phone.open(await backend.getSeededAdvisor());
  await phone.openTab(t('advisor.queues.unassigned.title'));
  await capture('advisor-unassigned');
  await phone.press(t('advisor.clients'));
  await phone.pressText('Dune Coffee LLC');
  await phone.pressText(t('advisor.handOver'));
  await phone.pressText('Noor Saleh');
  await capture('advisor-hand-over-colleagues');
});
