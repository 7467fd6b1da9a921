import { randomUUID } from 'node:crypto';
import { CASE_RESULTS } from '@marsa/domain/caseResults';
import { readBody } from '../../dev/actors.js';
import {
  addCaseFile,
  advanceCase,
  reviewDocument,
} from '../../dev/caseActions.js';
import { findSignInCode } from '../../dev/smtpCatcher.js';
import { listTaxPeriods } from '../../dev/taxActions.js';
import { publishSlots } from './appointments.js';
import { CASE_FORMS } from './caseForms.js';
import { createCase, createSetupCase } from './cases.js';
import { PDF_FILE } from './files.js';
import {
  buildLine,
  createCreditNote,
  createCustomer,
  createPayment,
  ensureInvoiceSent,
} from './invoices.js';
import { createSale, markFiledElsewhere } from './tax.js';
import { createTenant } from './tenant.js';

const COMPANY = '/companies/{companyId}';
const INVOICE = `${COMPANY}/invoices/{invoiceId}`;
const CASE = `${COMPANY}/cases/{caseId}`;
const TAX_PERIOD = `${COMPANY}/tax-periods/{taxPeriodId}`;

const createEmail = () => `${randomUUID()}@example.com`;

async function sendDraft({ owner, ids }) {
  await ensureInvoiceSent(owner, ids.invoiceId);
}

const buildInvoiceFields = async ({ owner }) => ({
  customerId: (await createCustomer(owner)).id,
  lines: [buildLine()],
});

/** Replaces the tenant's case with a new one of `type`. */
async function replaceCase({ owner, ids }, type) {
  const serviceCase = await createCase(
    owner,
    type,
    await CASE_FORMS[type].buildForm(owner),
  );
  ids.caseId = serviceCase.id;
  return serviceCase;
}

/**
 * What an operation needs besides the example of openapi.yaml. Each function brings the tenant's
 * records into the required state, and returns the body fields that replace the example's.
 */
const PREPARATIONS = {
  'POST /auth/code': () => ({ email: createEmail() }),
  async 'POST /auth/verify'(_tenant, server) {
    const email = createEmail();
    await readBody(server.agent.post('/auth/code').send({ email }));
    return { email, code: findSignInCode(server.listEmails(email)[0]) };
  },
  'POST /me/close': ({ owner }) => ({ email: owner.user.email }),
  'POST /advisor/claims': ({ owner }) => ({ companyId: owner.company.id }),
  [`POST ${COMPANY}/hand-over`]: async (_tenant, server) => ({
    advisorId: (await server.createUser({ role: 'advisor' })).user.id,
  }),
  [`PUT ${CASE}/appointment`]: async ({ advisor }) => ({
    slotId: (await publishSlots(advisor))[0].id,
  }),
  async [`POST ${CASE}/steps`](tenant) {
    await advanceCase(
      tenant.advisor,
      await replaceCase(tenant, 'visa'),
      'with_authority',
    );
  },
  async [`PUT ${CASE}/snapshot`](tenant) {
    const { formData } = await replaceCase(tenant, 'vat_return');
    return { checksum: formData.snapshot.checksum };
  },
  async [`POST ${COMPANY}/documents/{documentId}/reuse`]({
    owner,
    advisor,
    ids,
  }) {
    const sourceDocumentId = ids.documentId;
    await readBody(
      reviewDocument(advisor, { id: sourceDocumentId }, 'accepted'),
    );
    ids.documentId = (await createSetupCase(owner)).documents[0].id;
    return { sourceDocumentId };
  },
  [`POST ${COMPANY}/invoices`]: buildInvoiceFields,
  [`PUT ${INVOICE}`]: buildInvoiceFields,
  [`POST ${INVOICE}/emails`]: sendDraft,
  [`POST ${INVOICE}/payments`]: sendDraft,
  [`POST ${INVOICE}/void`]: sendDraft,
  async [`POST ${INVOICE}/credit-notes`]({ owner, ids }) {
    const { lines } = await ensureInvoiceSent(owner, ids.invoiceId);
    return { lines: [{ invoiceLineId: lines[0].id, lineNet: '20.00' }] };
  },
  async [`POST ${INVOICE}/refunds`]({ owner, ids }) {
    const invoice = await ensureInvoiceSent(owner, ids.invoiceId);
    await createPayment(owner, invoice, { amount: '105.00' });
    await createCreditNote(owner, invoice, { lineNet: '100.00' });
  },
  async [`PUT ${TAX_PERIOD}/inputs`]({ owner, ids }) {
    ids.taxPeriodId = (await listTaxPeriods(owner, 'ct'))[0].id;
  },
  async [`POST ${TAX_PERIOD}/payments`]({ owner, ids }) {
    await createSale(owner, '2027-02-01', 200000);
    await markFiledElsewhere(owner, { id: ids.taxPeriodId });
  },
  async [`POST ${TAX_PERIOD}/disclosures`]({ owner, ids }) {
    await markFiledElsewhere(owner, { id: ids.taxPeriodId });
    await createSale(owner, '2027-02-01', 240000);
  },
};

/** Returns a request that `operation` accepts, for a new company: `{ actor, ids, query, body }`. */
export async function createValidRequest(server, operation) {
  const tenant = await createTenant(server, operation.pathParameters);
  const fields = await PREPARATIONS[operation.name]?.(tenant, server);
  const role =
    operation.name === `POST ${CASE}/stage` ? 'advisor' : operation.roles[0];
  return {
    actor: tenant.actorsByRole[role],
    ids: tenant.ids,
    query: operation.exampleQuery,
    body: operation.bodySchema && { ...operation.exampleBody, ...fields },
  };
}

/** Returns a request that opens a case of `type`. */
export async function createCaseRequest(server, type) {
  const { companyFields, buildForm } = CASE_FORMS[type];
  const owner = await server.createOwner(companyFields);
  return {
    owner,
    actor: owner.root,
    ids: { companyId: owner.company.id },
    body: { type, formData: await buildForm(owner) },
  };
}

/** Returns a request that completes a case of `type`. */
export async function createCompletionRequest(server, type) {
  const owner = await server.createOwner(CASE_FORMS[type].companyFields);
  const advisor = await server.createAdvisor(owner);
  const ids = { companyId: owner.company.id };
  const serviceCase = await replaceCase({ owner, ids }, type);
  const { fileKind } = CASE_RESULTS[type];
  await advanceCase(advisor, serviceCase, 'approved');
  if (fileKind) {
    await readBody(addCaseFile(advisor, serviceCase, PDF_FILE, fileKind));
  }
  return {
    actor: advisor.root,
    ids,
    body: { stage: 'completed', result: CASE_FORMS[type].result },
  };
}
