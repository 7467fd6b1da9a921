import { randomBytes } from 'node:crypto';
import {
  getPostingDate,
  getSendErrorCode,
  getSettlementStatus,
  isTaxInvoice,
} from '@marsa/domain/invoices';
import { ZERO_AMOUNT } from '@marsa/domain/money';
import { runWithCompanyLock } from '../companies/lock.js';
import { allocateDocumentNumber } from '../companies/queries.js';
import { createRuleError, requireFound } from '../http/errors.js';
import { requireCurrentVersion } from '../http/versioning.js';
import { postJournalEntry } from '../ledger/journal.js';
import { queueInvoiceEmail } from './emails/queue.js';
import { createPayLinkId } from './gateway.js';
import { buildBalanceLines, buildSaleLines } from './postings.js';
import { findInvoice, updateInvoice } from './queries.js';
import { buildSupplier } from './supplier.js';

/** Numbers, freezes, posts and e-mails a draft in one SQL transaction. A repeated call changes nothing. */
export function sendInvoice(
  { pool, clock, paymentGateway },
  companyId,
  invoiceId,
  version,
) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    const invoice = requireFound(
      await findInvoice(client, companyId, invoiceId),
      'invoice',
    );
    if (invoice.settlementStatus !== 'draft') {
      return invoice;
    }
    requireCurrentVersion(invoice, version);
    const errorCode = getSendErrorCode(
      company,
      invoice,
      clock.getCurrentDate(),
    );
    if (errorCode) {
      throw createRuleError(
        errorCode,
        `Invoice ${invoiceId} cannot be sent: ${errorCode}`,
      );
    }
    const number = await allocateDocumentNumber(client, companyId, 'INV');
    const isTaxDocument = isTaxInvoice(company, invoice);
    const changes = {
      number,
      settlementStatus: getSettlementStatus(invoice),
      isTaxInvoice: isTaxDocument,
      supplier: buildSupplier(company, isTaxDocument),
      recipient: invoice.recipient,
      payToken: randomBytes(24).toString('base64url'),
      payLinkId: await createPayLinkId(paymentGateway, { ...invoice, number }),
      sentAt: clock.getCurrentTime(),
    };
    await updateInvoice(client, invoiceId, changes);
    await postJournalEntry(client, {
      companyId,
      invoiceId,
      source: 'invoice',
      date: getPostingDate(invoice),
      lines: [
        ...buildBalanceLines(ZERO_AMOUNT, invoice.total),
        ...buildSaleLines(invoice.lines),
      ],
    });
    await queueInvoiceEmail(client, {
      invoice,
      kind: 'invoice',
      createdAt: changes.sentAt,
    });
    return findInvoice(client, companyId, invoiceId);
  });
}
