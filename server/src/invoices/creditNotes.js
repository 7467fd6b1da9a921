import { randomUUID } from 'node:crypto';
import {
  calculateCreditNoteTotals,
  creditNoteSchema,
  listRemainingCreditLines,
  voidSchema,
} from '@marsa/domain/creditNotes';
import { negateAmount, sumAmounts } from '@marsa/domain/money';
import { allocateDocumentNumber } from '../companies/queries.js';
import { requireValidInput } from '../http/contract.js';
import { getTranslator } from '../i18n/index.js';
import { postJournalEntry, reverseLines } from '../ledger/journal.js';
import { findCreditNote, insertCreditNote } from './creditNoteQueries.js';
import { queueInvoiceEmail } from './emails/queue.js';
import { buildSaleLines } from './postings.js';
import { findInvoice } from './queries.js';
import {
  buildBalanceChangeLines,
  reclassifyBalances,
  requireInvoiceAction,
  runWithInvoice,
  updateSettlement,
} from './settlement.js';

const calculateRemainingTotals = invoice =>
  calculateCreditNoteTotals(invoice, listRemainingCreditLines(invoice));

/** A credit note is bilingual, so its default reason is too. */
const getDefaultVoidReason = () =>
  ['en', 'ar']
    .map(language => getTranslator(language)('billing.voidReason'))
    .join(' / ');

/** Reverses the revenue and VAT of `lines`. `source` is "credit_note" or "void". */
async function postCredit(
  client,
  invoice,
  source,
  { date, lines, total, createdAt },
) {
  await updateSettlement(client, invoice, {
    amountCredited: sumAmounts([invoice.amountCredited, total]),
    ...(source === 'void' && { voidDate: date, voidedAt: createdAt }),
  });
  await postJournalEntry(client, {
    companyId: invoice.companyId,
    invoiceId: invoice.id,
    source,
    date,
    lines: [
      ...reverseLines(buildSaleLines(lines)),
      ...(await buildBalanceChangeLines(
        client,
        invoice,
        date,
        negateAmount(total),
      )),
    ],
  });
  await reclassifyBalances(client, invoice, source);
}

async function addCreditNote(client, invoice, creditNote) {
  const totalsBefore = calculateRemainingTotals(invoice);
  await insertCreditNote(client, {
    ...creditNote,
    companyId: invoice.companyId,
    invoiceId: invoice.id,
    number: await allocateDocumentNumber(client, invoice.companyId, 'CN'),
    subtotalBefore: totalsBefore.subtotal,
    vatTotalBefore: totalsBefore.vatTotal,
    totalBefore: totalsBefore.total,
  });
  await queueInvoiceEmail(client, {
    invoice,
    kind: 'credit_note',
    creditNoteId: creditNote.id,
    createdAt: creditNote.createdAt,
  });
}

export function issueCreditNote(
  { pool, clock },
  companyId,
  invoiceId,
  { id = randomUUID(), ...input },
) {
  return runWithInvoice(pool, companyId, invoiceId, async (client, invoice) => {
    const existingCreditNote = await findCreditNote(client, companyId, id);
    if (existingCreditNote?.invoiceId === invoice.id) {
      return existingCreditNote;
    }
    const currentDate = clock.getCurrentDate();
    requireInvoiceAction(invoice, 'credit', currentDate);
    const { date, reason, lines } = requireValidInput(
      creditNoteSchema,
      { date: currentDate, ...input },
      { invoice, currentDate },
    );
    const creditNote = {
      id,
      date,
      reason,
      createdAt: clock.getCurrentTime(),
      ...calculateCreditNoteTotals(invoice, lines),
    };
    await addCreditNote(client, invoice, creditNote);
    await postCredit(client, invoice, 'credit_note', creditNote);
    return findCreditNote(client, companyId, id);
  });
}

/** Reverses what remains of an invoice, with a credit note if it is a tax invoice. A repeated call changes nothing. */
export function voidInvoice({ pool, clock }, companyId, invoiceId, input = {}) {
  return runWithInvoice(pool, companyId, invoiceId, async (client, invoice) => {
    if (invoice.settlementStatus === 'void') {
      return invoice;
    }
    const date = clock.getCurrentDate();
    requireInvoiceAction(invoice, 'void', date);
    const { reason } = requireValidInput(voidSchema, input);
    const credit = {
      date,
      createdAt: clock.getCurrentTime(),
      ...calculateRemainingTotals(invoice),
    };
    if (invoice.isTaxInvoice) {
      await addCreditNote(client, invoice, {
        ...credit,
        id: randomUUID(),
        reason: reason ?? getDefaultVoidReason(),
      });
    }
    await postCredit(client, invoice, 'void', credit);
    return findInvoice(client, companyId, invoiceId);
  });
}
