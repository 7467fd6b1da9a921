import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTransactionLines } from '../../src/ledger/postings.js';

const REGISTERED = { vatRegistered: true, vatRegistrationDate: '2027-01-01' };
const UNREGISTERED = { vatRegistered: false };
const SALE = { direction: 'income', category: 'revenue' };
const WITH_VAT = { vatAmount: '50.00' };

/** Each case posts 1,050.00. `expectedLines` leaves out the cash line; debits are positive. */
const CASES = [
  [
    'a sale with VAT',
    { ...SALE, ...WITH_VAT },
    ['revenue standard_sale -1000.00', 'vat standard_sale -50.00'],
  ],
  ['an unmarked sale', SALE, ['revenue unmarked_sale -1050.00']],
  [
    'a zero-rated sale',
    { ...SALE, taxTreatment: 'zero_rated' },
    ['revenue zero_rated -1050.00'],
  ],
  [
    'an exempt sale',
    { ...SALE, taxTreatment: 'exempt' },
    ['revenue exempt -1050.00'],
  ],
  [
    'an out-of-scope sale',
    { ...SALE, taxTreatment: 'out_of_scope' },
    ['revenue out_of_scope -1050.00'],
  ],
  [
    'a sale before registration',
    { ...SALE, date: '2026-12-31' },
    ['revenue unregistered_sale -1050.00'],
  ],
  [
    'a refund to a customer',
    { category: 'revenue', ...WITH_VAT },
    ['revenue standard_sale 1000.00', 'vat standard_sale 50.00'],
  ],
  [
    'the sale of an asset',
    { direction: 'income', category: 'asset', ...WITH_VAT },
    ['asset standard_sale -1000.00', 'vat standard_sale -50.00'],
  ],
  [
    'a cost with VAT',
    WITH_VAT,
    ['other_expense standard_purchase 1000.00', 'vat standard_purchase 50.00'],
  ],
  ['a cost without VAT', {}, ['other_expense none 1050.00']],
  [
    'a supplier refund',
    { direction: 'income', ...WITH_VAT },
    [
      'other_expense standard_purchase -1000.00',
      'vat standard_purchase -50.00',
    ],
  ],
  [
    "an unregistered company's cost with VAT",
    WITH_VAT,
    ['other_expense unrecovered_vat 1050.00'],
    UNREGISTERED,
  ],
  [
    'client entertainment',
    { taxTreatment: 'entertainment', ...WITH_VAT },
    ['other_expense entertainment 1050.00'],
  ],
  [
    'a fine',
    { taxTreatment: 'fine_or_donation' },
    ['other_expense fine_or_donation 1050.00'],
  ],
  [
    'a purchase from abroad',
    { taxTreatment: 'reverse_charge' },
    [
      'other_expense reverse_charge 1050.00',
      'vat reverse_charge_output -52.50',
      'vat reverse_charge_input 52.50',
    ],
  ],
  [
    "an unregistered company's purchase from abroad",
    { taxTreatment: 'reverse_charge' },
    [
      'other_expense reverse_charge 1050.00',
      'vat reverse_charge_output -52.50',
      'vat reverse_charge_input 52.50',
    ],
    UNREGISTERED,
  ],
  [
    'capital',
    { direction: 'income', category: 'equity' },
    ['equity none -1050.00'],
  ],
  ['a loan repayment', { category: 'liability' }, ['liability none 1050.00']],
];

for (const [name, fields, expectedLines, company = REGISTERED] of CASES) {
  test(`posts ${name}`, () => {
    const lines = buildTransactionLines(company, {
      date: '2027-05-15',
      direction: 'expense',
      category: 'other_expense',
      amount: '1050.00',
      vatAmount: '0.00',
      ...fields,
    });

    assert.deepEqual(
      lines
        .filter(line => line.account !== 'cash')
        .map(
          ({ account, treatment, amount }) =>
            `${account} ${treatment} ${amount}`,
        ),
      expectedLines,
    );
  });
}
