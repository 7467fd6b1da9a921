import { addDays } from '@marsa/domain/dates';
import { negateAmount, scaleAmount } from '@marsa/domain/money';
import { canCarryVat, listTaxTreatments } from '@marsa/domain/transactions';
import { calculateVatInGross } from '@marsa/domain/vat';
import {
  buildLine,
  createDraft,
  getInvoice,
  issueCreditNote,
  postPaidEvent,
  recordPayment,
  recordRefund,
  reversePayment,
  sendInvoice,
  voidInvoice,
} from '../invoices.js';
import {
  deleteTransaction,
  postTransaction,
  putTransaction,
} from '../ledger.js';

export const pickRecord = (records, { index }) =>
  records[index % records.length];
const takePercent = (amount, { percent }) => scaleAmount(amount, percent, 100);

function buildTransaction({ date, direction, category, amount, index }) {
  const treatments = [
    null,
    null,
    ...listTaxTreatments({ direction, category }),
  ];
  const taxTreatment = pickRecord(treatments, { index });
  const vatAmount = canCarryVat({ category, taxTreatment })
    ? calculateVatInGross(amount)
    : '0.00';
  return { date, direction, category, amount, vatAmount, taxTreatment };
}

async function collectBody(records, request) {
  const response = await request;
  if (response.ok) {
    records.push(response.body);
  }
  return response;
}

/** Returns a step that runs `action(state, step, record)` on one record of `state[listName]`, if it has any. */
const withRecord = (listName, action) => (state, step) => {
  const record = pickRecord(state[listName], step);
  return record && action(state, step, record);
};

const withInvoice = action =>
  withRecord('invoices', async (state, step, invoice) =>
    action(state, step, await getInvoice(state.owner, invoice)),
  );

export const BOOK_STEPS = {
  async sendInvoice({ owner, invoices }, { date, amount, vatRate }) {
    const lines = [
      buildLine({ unitPrice: amount, qty: '1.5' }),
      buildLine({ unitPrice: '10.10', vatRate }),
    ];
    const draft = await createDraft(owner, {
      issueDate: date,
      dueDate: addDays(date, 30),
      lines,
    });
    return collectBody(invoices, sendInvoice(owner, draft));
  },
  payByBank: withInvoice(({ owner, payments }, step, invoice) =>
    collectBody(
      payments,
      recordPayment(owner, invoice, {
        date: step.date,
        amount: takePercent(invoice.balance, step),
      }),
    ),
  ),
  payByCard: withInvoice(({ server }, step, invoice) =>
    postPaidEvent(server, invoice, takePercent(invoice.total, step)),
  ),
  reversePayment: withRecord('payments', ({ owner }, _step, payment) =>
    reversePayment(owner, payment),
  ),
  issueCreditNote: withInvoice(({ owner }, step, invoice) =>
    issueCreditNote(owner, invoice, {
      date: step.date,
      lineNet: takePercent(invoice.lines[0].lineNet, step),
    }),
  ),
  refund: withInvoice(({ owner }, step, invoice) =>
    recordRefund(owner, invoice, {
      date: step.date,
      amount: takePercent(negateAmount(invoice.balance), step),
    }),
  ),
  voidInvoice: withRecord('invoices', ({ owner }, _step, invoice) =>
    voidInvoice(owner, invoice, {}),
  ),
  addTransaction: ({ owner, transactions }, step) =>
    collectBody(transactions, postTransaction(owner, buildTransaction(step))),
  editTransaction: withRecord(
    'transactions',
    async ({ owner }, step, transaction) => {
      const response = await putTransaction(
        owner,
        transaction,
        buildTransaction(step),
      );
      if (response.ok) {
        transaction.version = response.body.version;
      }
      return response;
    },
  ),
  deleteTransaction: withRecord(
    'transactions',
    ({ owner }, _step, transaction) => deleteTransaction(owner, transaction),
  ),
};
