import { listTaxPeriods } from '../../dev/taxActions.js';
import { publishSlots } from './appointments.js';
import { createSetupCase, createUploadedDocument } from './cases.js';
import { sendAttachment, sendMessage } from './messages.js';
import { createPerson } from './people.js';
import {
  createCreditNote,
  createCustomer,
  createDraft,
  createPayment,
  ensureInvoiceSent,
} from './invoices.js';
import { createTransaction } from './ledger.js';
import { createTaxPayment } from './tax.js';

/**
 * One factory per path parameter of openapi.yaml: `({ server, owner, advisor, ids }) => id` of a
 * record in the owner's company. `ids` holds the records of the path's earlier parameters.
 */
export const recordFactories = {
  companyId: ({ owner }) => owner.company.id,
  slotId: async ({ advisor }) => (await publishSlots(advisor))[0].id,
  personId: async ({ owner }) => (await createPerson(owner)).id,

  caseId: async ({ owner }) => (await createSetupCase(owner)).id,
  documentId: async ({ owner }) => (await createUploadedDocument(owner)).id,

  threadId: async ({ owner }) => (await sendMessage(owner)).threadId,
  messageId: async ({ owner, ids }) =>
    (await sendAttachment(owner, { threadId: ids.threadId })).id,

  customerId: async ({ owner }) => (await createCustomer(owner)).id,
  invoiceId: async ({ owner }) => (await createDraft(owner)).id,
  creditNoteId: async ({ owner, ids }) =>
    (
      await createCreditNote(
        owner,
        await ensureInvoiceSent(owner, ids.invoiceId),
      )
    ).id,
  paymentId: async ({ owner, ids }) =>
    (await createPayment(owner, await ensureInvoiceSent(owner, ids.invoiceId)))
      .id,

  transactionId: async ({ owner }) => (await createTransaction(owner)).id,

  taxPeriodId: async ({ owner }) => (await listTaxPeriods(owner, 'vat'))[0].id,
  taxPaymentId: async ({ owner }) => (await createTaxPayment(owner)).id,
};
