import { requiresDisclosure, sumVatTotals } from '@marsa/domain/vatReturn';
import { getTaxSummary, listTaxPeriods } from '../../dev/taxActions.js';
import { listTaxEntries } from './tax.js';

/** The groups that list each VAT entry of a return once. */
export const REPORTING_GROUPS = [
  'sales_vat',
  'purchases_vat',
  'zero_rated_net',
  'exempt_net',
  'reverse_charge_net',
  'disclosed',
  'unreported',
];

/** True when no later return takes the period's late entries: they await a disclosure, or change no box. */
const keepsLateEntries = ({ unreportedVat }) =>
  unreportedVat === null ||
  requiresDisclosure(sumVatTotals([{ standardSalesVat: unreportedVat }]));

function getAmountsByGroup(summary) {
  const { boxes, lateVat, disclosedVat, unreportedVat } = summary;
  return {
    sales_net: boxes['1b'].net,
    sales_vat: boxes['1b'].vat,
    reverse_charge_net: boxes[3].net,
    reverse_charge_vat: boxes[3].vat,
    zero_rated_net: boxes[4].net,
    exempt_net: boxes[5].net,
    purchases_net: boxes[9].net,
    purchases_vat: boxes[9].vat,
    late_entries: lateVat ?? '0.00',
    disclosed: disclosedVat,
    ...(keepsLateEntries(summary) && { unreported: unreportedVat ?? '0.00' }),
  };
}

/** Returns `{ group, amount, entries }` for each figure of every VAT return and disclosure. */
export async function listVatFigures(owner) {
  const figures = [];
  for (const period of await listTaxPeriods(owner, 'vat')) {
    const amountsByGroup = getAmountsByGroup(
      await getTaxSummary(owner, period),
    );
    for (const [group, amount] of Object.entries(amountsByGroup)) {
      figures.push({
        group,
        amount,
        entries: await listTaxEntries(owner, period, group),
      });
    }
  }
  return figures;
}

/** Lists one journal line per VAT entry, with the id of its reversal or of the line that it reverses. */
export async function listVatLines(pool, companyId) {
  const { rows } = await pool.query(
    `SELECT line.id::text, counterpart.id::text AS "counterpartId"
     FROM journal_lines AS line
     JOIN journal_entries AS entry ON entry.id = line.entry_id
     LEFT JOIN journal_entries AS reversal ON reversal.reversed_entry_id = entry.id
     LEFT JOIN journal_lines AS counterpart
       ON counterpart.entry_id = coalesce(entry.reversed_entry_id, reversal.id)
       AND (counterpart.account, counterpart.treatment) = (line.account, line.treatment)
     WHERE line.company_id = $1 AND (
       line.account = 'vat' AND line.treatment IN ('standard_sale', 'standard_purchase')
       OR line.treatment IN ('zero_rated', 'exempt', 'reverse_charge')
     )`,
    [companyId],
  );
  return rows;
}
