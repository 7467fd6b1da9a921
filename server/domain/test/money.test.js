import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount, roundAmount } from '../src/money.js';

test('formats a negative amount with thousands separators and a minus sign', () => {
  assert.equal(formatAmount('-1234567.5'), '−1,234,567.50');
});

test('rounds a tiny negative amount to unsigned zero', () => {
  assert.equal(roundAmount('-0.001'), '0.00');
});
