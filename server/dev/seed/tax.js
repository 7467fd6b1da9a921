import { addDays } from '@marsa/domain/dates';
import { isZeroAmount } from '@marsa/domain/money';
import { readBody } from '../actors.js';
import { PDF_FILE } from '../sampleFiles.js';
import { fileReturn, getTaxSummary, listTaxPeriods } from '../taxActions.js';

async function markFilingNotificationsRead(actor) {
  const { items } = await readBody(
    actor.get('/notifications').query({ limit: 100 }),
  );
  for (const { id } of items.filter(
    ({ params }) => params.caseType === 'vat_return',
  )) {
    await readBody(actor.post('/notifications/read', { id }));
  }
}

/** Files and settles every VAT quarter before the last one that has ended. */
export async function seedTax({ owner, advisor, currentDate, setDate }) {
  setDate(currentDate);
  const endedPeriods = (await listTaxPeriods(owner, 'vat')).filter(
    ({ end }) => end < currentDate,
  );
  for (const [index, { end }] of endedPeriods.slice(0, -1).entries()) {
    const date = addDays(end, 20);
    setDate(date);
    // Open periods follow the clock, so their ids change when it is set back.
    const period = (await listTaxPeriods(owner, 'vat'))[index];
    await fileReturn({ owner, advisor }, period, PDF_FILE);
    const { amountDue } = await getTaxSummary(owner, period);
    if (!isZeroAmount(amountDue)) {
      await readBody(
        owner.post(`/tax-periods/${period.id}/payments`, {
          date,
          amount: amountDue.replace('-', ''),
        }),
      );
    }
  }
  await markFilingNotificationsRead(owner.root);
  await markFilingNotificationsRead(advisor.root);
}
