import { addDays } from '@marsa/domain/dates';
import { isZeroAmount } from '@marsa/domain/money';
import { readBody } from '../actors.js';
import { fileReturn, getTaxSummary, listTaxPeriods } from '../taxActions.js';

/** Files and settles every VAT quarter before the last one that has ended. */
export async function seedTax({ owner, advisor, currentDate, setDate }) {
  setDate(currentDate);
  const endedPeriods = (await listTaxPeriods(owner, 'vat')).filter(
    ({ end }) => end < currentDate,
  );
  for (const period of endedPeriods.slice(0, -1)) {
    const date = addDays(period.end, 20);
    setDate(date);
    await fileReturn({ owner, advisor }, period, Buffer.from('%PDF-1.4\n'));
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
}
