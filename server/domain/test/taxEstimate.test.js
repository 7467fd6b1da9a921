import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateCorporateTax } from '../src/taxEstimate.js';

const EXAMPLES = [
  [
    'taxes income above 375,000 at 9%',
    { revenue: '6000000' },
    { tax: '506250.00' },
  ],
  [
    'adds back half of client entertainment',
    { revenue: '7300000', costs: '300000', entertainment: '300000' },
    { taxableIncome: '7150000.00' },
  ],
  [
    'adds back fines and donations',
    { revenue: '4000000', costs: '1000', finesAndDonations: '1000' },
    { taxableIncome: '4000000.00' },
  ],
  [
    'offsets losses against at most 75% of income',
    { revenue: '5000000', lossesBroughtForward: '6000000' },
    {
      lossOffset: '3750000.00',
      tax: '78750.00',
      lossesCarriedForward: '2250000.00',
    },
  ],
  [
    'carries a loss forward',
    { revenue: '4000000', costs: '4500000', lossesBroughtForward: '100' },
    { tax: '0.00', lossesCarriedForward: '500100.00' },
  ],
  [
    'grants relief below the revenue limit',
    { revenue: '2000000' },
    { reliefStatus: 'available', tax: '0.00' },
  ],
  [
    'grants relief at the revenue limit',
    { revenue: '3000000' },
    { reliefStatus: 'available' },
  ],
  [
    'refuses relief after a period above the limit',
    { revenue: '1900000', hasEarlierRevenueAboveLimit: true },
    { reliefStatus: 'earlier_revenue_above_limit', tax: '137250.00' },
  ],
  [
    'refuses relief for a period that ends after 2029',
    { revenue: '1000', periodEnd: '2030-01-31' },
    { reliefStatus: 'ended' },
  ],
  [
    'keeps earlier losses and forfeits a new one under relief',
    { revenue: '100', costs: '900', lossesBroughtForward: '5000' },
    { lossesCarriedForward: '5000.00' },
  ],
  [
    'rounds to whole dirhams',
    { revenue: '4000005.50' },
    { taxableIncome: '4000006.00', tax: '326251.00' },
  ],
];

for (const [name, input, expectedSteps] of EXAMPLES) {
  test(name, () => {
    const steps = estimateCorporateTax({ periodEnd: '2026-12-31', ...input });

    assert.deepEqual(steps, { ...steps, ...expectedSteps });
  });
}
