import { Router } from 'express';
import { createInvalidCharactersError } from '../http/errors.js';
import { getTranslator } from '../i18n/index.js';
import { loadReadScope } from '../tax/periods.js';
import { sendCsv } from './csv.js';
import {
  generateInvoiceRows,
  generateTransactionRows,
  generateUnpaidInvoiceRows,
} from './lists.js';
import {
  listBalanceSheetRows,
  listCashFlowRows,
  listProfitAndLossRows,
} from './reports.js';
import { listTaxReturnRows } from './taxReturn.js';

const ROW_SOURCES = {
  transactions: generateTransactionRows,
  invoices: generateInvoiceRows,
  'unpaid-invoices': generateUnpaidInvoiceRows,
  'profit-and-loss': listProfitAndLossRows,
  'balance-sheet': listBalanceSheetRows,
  'cash-flow': listCashFlowRows,
};

export function createExportsRouter(dependencies) {
  const router = Router();

  for (const [name, getRows] of Object.entries(ROW_SOURCES)) {
    router.get(
      `/companies/:companyId/exports/${name}`,
      async ({ company, user, query }, response) => {
        // PostgreSQL would refuse it only after the download has started.
        if (query.search?.includes('\0')) {
          throw createInvalidCharactersError();
        }
        const t = getTranslator(user.language);
        const rows = await getRows(dependencies, {
          t,
          companyId: company.id,
          query,
        });
        await sendCsv(response, `${name}.csv`, rows);
      },
    );
  }

  router.get(
    '/companies/:companyId/exports/tax-returns/:taxPeriodId',
    async ({ company, user, params }, response) => {
      const scope = await loadReadScope(
        dependencies,
        company,
        params.taxPeriodId,
      );
      const rows = await listTaxReturnRows(getTranslator(user.language), scope);
      await sendCsv(response, 'tax-return.csv', rows);
    },
  );

  return router;
}
