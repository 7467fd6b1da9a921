import { addDays, countDaysBetween } from '@marsa/domain/dates';
import { readBody } from '../actors.js';

const CUSTOMERS = [
  {
    name: 'Al Noor Trading',
    email: 'finance@alnoor.example',
    trn: '100730112000003',
    address: 'Baniyas Road, Deira, Dubai',
  },
  {
    name: 'Dune Coffee',
    email: 'hello@dunecoffee.example',
    trn: '100951274000003',
    address: 'Al Wasl Road, Jumeirah, Dubai',
  },
  {
    name: 'Harbour Clinics',
    email: 'payables@harbour.example',
    trn: '100264908000003',
    address: 'Corniche Road, Abu Dhabi',
  },
  {
    name: 'Falcon Events',
    email: 'accounts@falcon.example',
    address: 'Warehouse 12, Al Quoz, Dubai',
  },
  {
    name: 'Creek Logistics LLC',
    email: 'ap@creeklogistics.example',
    trn: '100518366000003',
    address: 'Industrial Area 6, Sharjah',
  },
];

const SERVICES = [
  { description: 'Brand identity', qty: '1', unitPrice: '25000.00' },
  { description: 'Packaging design', qty: '3', unitPrice: '5000.00' },
  { description: 'Website design, per day', qty: '8', unitPrice: '2400.00' },
  { description: 'Monthly design retainer', qty: '1', unitPrice: '12000.00' },
];

const INVOICE_INTERVAL_DAYS = 10;
const UNPAID_INVOICE_COUNT = 4;
// Offsets from the latest invoice.
const CREDITED_INVOICE_OFFSET = 4;
const VOID_INVOICE_OFFSET = 6;

function buildInvoice(customer, issueDate, service) {
  return {
    customerId: customer.id,
    issueDate,
    dueDate: addDays(issueDate, 30),
    lines: [{ ...service, vatRate: '5' }],
  };
}

/** Settles an old invoice: most by card or bank transfer, one after a credit note, one by a void. */
async function settleInvoice(owner, invoice, laterInvoiceCount, payByCard) {
  const post = (subpath, body) =>
    readBody(owner.post(`/invoices/${invoice.id}/${subpath}`, body));
  if (laterInvoiceCount === VOID_INVOICE_OFFSET) {
    return post('void', { reason: 'The event was cancelled' });
  }
  if (laterInvoiceCount === CREDITED_INVOICE_OFFSET) {
    await post('credit-notes', {
      reason: 'Agreed discount for late delivery',
      lines: [{ invoiceLineId: invoice.lines[0].id, lineNet: '1000.00' }],
    });
  }
  const { balance } = await readBody(owner.get(`/invoices/${invoice.id}`));
  return laterInvoiceCount % 3 === 0
    ? payByCard(invoice, balance)
    : post('payments', {
        amount: balance,
        method: 'bank',
        externalRef: `FT${invoice.issueDate.replaceAll('-', '')}`,
      });
}

export async function seedInvoices({
  owner,
  agent,
  currentDate,
  firstMonth,
  setDate,
}) {
  const customers = [];
  for (const customer of CUSTOMERS) {
    customers.push(await readBody(owner.post('/customers', customer)));
  }
  const payByCard = (invoice, amount) =>
    readBody(
      agent.post('/gateway/paid').send({
        linkId: invoice.payLinkId,
        amount,
        ref: `charge-${invoice.number}`,
      }),
    );

  const invoiceCount = Math.floor(
    countDaysBetween(firstMonth, currentDate) / INVOICE_INTERVAL_DAYS,
  );
  for (let index = 0; index < invoiceCount; index += 1) {
    const laterInvoiceCount = invoiceCount - index - 1;
    const issueDate = addDays(
      currentDate,
      -laterInvoiceCount * INVOICE_INTERVAL_DAYS - 4,
    );
    setDate(issueDate);
    const draft = await readBody(
      owner.post(
        '/invoices',
        buildInvoice(
          customers[index % customers.length],
          issueDate,
          SERVICES[index % SERVICES.length],
        ),
      ),
    );
    const invoice = await readBody(owner.post(`/invoices/${draft.id}/send`));
    if (laterInvoiceCount >= UNPAID_INVOICE_COUNT) {
      setDate(addDays(issueDate, 18));
      await settleInvoice(owner, invoice, laterInvoiceCount, payByCard);
    } else if (laterInvoiceCount === 1) {
      setDate(addDays(issueDate, 6));
      await payByCard(invoice, '5000.00');
    }
  }
  setDate(currentDate);
  await readBody(
    owner.post(
      '/invoices',
      buildInvoice(customers[4], currentDate, SERVICES[1]),
    ),
  );
}
