import { formatAmount } from '@marsa/domain/money';
import { Document, Page, renderToBuffer, Text } from '@react-pdf/renderer';
import { createElement } from 'react';
import { readBody } from '../actors.js';

function renderReceipt({ counterparty, description, date, amount, vatAmount }) {
  const lines = [
    counterparty,
    `Tax invoice, ${date}`,
    description,
    `VAT: AED ${formatAmount(vatAmount)}`,
    `Total: AED ${formatAmount(amount)}`,
  ];
  const page = createElement(
    Page,
    { size: 'A6', style: { padding: 28, gap: 10, fontSize: 13 } },
    ...lines.map(line => createElement(Text, null, line)),
  );
  return renderToBuffer(createElement(Document, null, page));
}

export async function attachSampleReceipt(owner, transaction) {
  const file = await renderReceipt(transaction);
  await readBody(
    owner
      .post(`/transactions/${transaction.id}/receipt`)
      .attach('file', file, `receipt-${transaction.date}.pdf`),
  );
}
