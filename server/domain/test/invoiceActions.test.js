import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listInvoiceActions } from '../src/invoiceActions.js';

const UNPAID_INVOICE = {
  total: '105.00',
  amountCredited: '0.00',
  balance: '105.00',
  hasPayments: false,
};

const EXAMPLES = [
  ['a draft', { status: 'draft' }, ['edit', 'send', 'delete', 'duplicate']],
  [
    'a sent invoice',
    { status: 'sent' },
    ['record_payment', 'resend', 'share_link', 'credit', 'void', 'duplicate'],
  ],
  [
    'an overdue invoice with a payment',
    { status: 'overdue', hasPayments: true },
    ['record_payment', 'remind', 'resend', 'share_link', 'credit', 'duplicate'],
  ],
  [
    'a paid invoice',
    { status: 'paid', balance: '0.00', hasPayments: true },
    ['resend', 'credit', 'duplicate'],
  ],
  [
    'a void invoice with late card money',
    {
      status: 'void',
      amountCredited: '105.00',
      balance: '-105.00',
      hasPayments: true,
    },
    ['refund', 'duplicate'],
  ],
];

for (const [name, fields, expectedActions] of EXAMPLES) {
  test(`lists the actions of ${name}`, () => {
    assert.deepEqual(
      listInvoiceActions({ ...UNPAID_INVOICE, ...fields }),
      expectedActions,
    );
  });
}
