import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildVatBoxes,
  getVatRegistrationRequirement,
  requiresDisclosure,
  sumVatTotals,
} from '../src/vatReturn.js';

test("reports standard-rated sales under the supplier's emirate", () => {
  const boxes = buildVatBoxes(
    sumVatTotals([{ standardSalesNet: '100', standardSalesVat: '5' }]),
    'fujairah',
  );

  assert.deepEqual([boxes['1b'].vat, boxes['1g'].vat], ['0.00', '5.00']);
});

test('makes box 14 negative when VAT is refundable', () => {
  const boxes = buildVatBoxes(
    sumVatTotals([{ purchasesNet: '9000', purchasesVat: '450' }]),
    'dubai',
  );

  assert.equal(boxes[14].vat, '-450.00');
});

test('requires a disclosure only above an underpayment of 10,000', () => {
  const results = ['10000.00', '10000.01', '-20000.00'].map(standardSalesVat =>
    requiresDisclosure(sumVatTotals([{ standardSalesVat }])),
  );

  assert.deepEqual(results, [false, true, false]);
});

test('applies a registration threshold once it is exceeded', () => {
  assert.deepEqual(
    ['187500.00', '187500.01', '375000.00', '375000.01'].map(
      getVatRegistrationRequirement,
    ),
    ['none', 'voluntary', 'voluntary', 'mandatory'],
  );
});
