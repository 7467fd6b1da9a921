import { preparedSql, queryRow, queryRows, sql } from '../database/query.js';

/** Returns, per source period, the totals that are reported and the line ids that are not, as if `ignoredReturnId` were not filed. */
export function listCoverageBySource(database, companyId, ignoredReturnId) {
  return queryRows(
    database,
    preparedSql`
    SELECT source_period_id, jsonb_agg(totals) AS reported_totals,
      coalesce(jsonb_agg(totals) FILTER (WHERE return_period_id IS NULL), '[]') AS disclosed_totals,
      '{(,)}'::int8multirange - range_agg(line_ids) AS unreported_line_ids
    FROM vat_coverage JOIN tax_periods ON tax_periods.id = source_period_id
    WHERE company_id = ${companyId} AND coalesce(return_period_id <> ${ignoredReturnId ?? null}, true)
    GROUP BY source_period_id`,
  );
}

export function listReturnCoverage(database, returnPeriodId) {
  return queryRows(
    database,
    sql`SELECT source_period_id, line_ids, totals FROM vat_coverage WHERE return_period_id = ${returnPeriodId}`,
  );
}

export function listDisclosureCoverage(database, sourcePeriodId) {
  return queryRows(
    database,
    sql`SELECT source_period_id, line_ids, totals FROM vat_coverage WHERE source_period_id = ${sourcePeriodId} AND return_period_id IS NULL`,
  );
}

/** Stores a segment, cut off at the latest journal line. Needs the company lock. */
export async function insertCoverage(
  client,
  returnPeriodId,
  { sourcePeriodId, lineIds, totals },
) {
  await queryRow(
    client,
    sql`
    INSERT INTO vat_coverage (source_period_id, return_period_id, totals, line_ids)
    SELECT ${sourcePeriodId}, ${returnPeriodId}, ${totals},
      ${lineIds}::int8multirange * int8multirange(int8range(NULL, coalesce(max(id), 0), '(]'))
    FROM journal_lines`,
  );
}

export async function deleteReturnCoverage(client, returnPeriodId) {
  await queryRow(
    client,
    sql`DELETE FROM vat_coverage WHERE return_period_id = ${returnPeriodId}`,
  );
}
