import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateInvoiceTotals, invoiceLineSchema } from '../src/invoices.js';

test('rounds the VAT of 20.70 half-up to 1.04', () => {
  const { vatTotal, total } = calculateInvoiceTotals([
    { qty: '1', unitPrice: '20.70', vatRate: '5' },
  ]);

  assert.deepEqual({ vatTotal, total }, { vatTotal: '1.04', total: '21.74' });
});

test('rounds each line net before computing its VAT', () => {
  const line = { qty: '1.5', unitPrice: '333.33', vatRate: '5' };

  const { lines, subtotal, total } = calculateInvoiceTotals([line, line]);

  assert.deepEqual(
    [lines[0].lineNet, subtotal, total],
    ['500.00', '1000.00', '1050.00'],
  );
});

test('reads a quantity in Arabic-Indic digits', () => {
  assert.equal(
    invoiceLineSchema.cast({
      description: 'Design',
      qty: '٢',
      unitPrice: '1',
      vatRate: '5',
    }).qty,
    '2',
  );
});
