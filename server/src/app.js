import express from 'express';
import helmet from 'helmet';
import { createAccountClosureRouter } from './account/routes.js';
import { createAdvisorsRouter } from './advisors/routes.js';
import { createAppointmentsRouter } from './appointments/routes.js';
import { createSessionGuard } from './auth/guards.js';
import { createAccountRouter, createSignInRouter } from './auth/routes.js';
import { createCasesRouter } from './cases/routes.js';
import { createCompanyGuard } from './companies/guards.js';
import {
  createLogoRouter,
  createPublicLogoRouter,
} from './companies/logo/routes.js';
import { createCompaniesRouter } from './companies/routes.js';
import { createCustomersRouter } from './customers/routes.js';
import { createDocumentsRouter } from './documents/routes.js';
import { createExportsRouter } from './exports/routes.js';
import { createDeadlinesRouter } from './deadlines/routes.js';
import { createFirstStepsRouter } from './firstSteps/routes.js';
import { createContractValidator } from './http/contract.js';
import { handleError } from './http/errorHandler.js';
import { parseJsonBody } from './http/jsonBody.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createInvoiceEmailsRouter } from './invoices/emails/routes.js';
import { createPayPageRouter } from './invoices/payPage/routes.js';
import { createInvoicePdfRouter } from './invoices/pdf/routes.js';
import { createInvoicesRouter } from './invoices/routes.js';
import { createSettlementRouter } from './invoices/settlementRoutes.js';
import { createLedgerRouter } from './ledger/routes.js';
import { createMessagesRouter } from './messages/routes.js';
import { createNotificationsRouter } from './notifications/routes.js';
import { createPeopleRouter } from './people/routes.js';
import { createReportsRouter } from './reports/routes.js';
import { createTaxRouter } from './tax/routes.js';

/** @param dependencies The result of createDependencies. */
export function createApp(dependencies) {
  const { config, logger, pool } = dependencies;
  const validateContract = [parseJsonBody, createContractValidator()];
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Public routes.
  app.get('/health', validateContract, async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use(createSignInRouter(dependencies, validateContract));
  app.use(createPayPageRouter(dependencies));
  app.use(createPublicLogoRouter(dependencies));

  // Everything below needs a session; everything under a company needs access to that company.
  app.use(createSessionGuard(dependencies));
  app.use('/companies/:companyId', createCompanyGuard(dependencies));
  app.use(validateContract);

  app.use(createAccountRouter(dependencies));
  app.use(createAccountClosureRouter(dependencies));
  app.use(createCompaniesRouter(dependencies));
  app.use(createLogoRouter(dependencies));
  app.use(createFirstStepsRouter(dependencies));

  app.use(createPeopleRouter(dependencies));
  app.use(createAppointmentsRouter(dependencies));

  app.use(createCasesRouter(dependencies));
  app.use(createDocumentsRouter(dependencies));
  app.use(createAdvisorsRouter(dependencies));

  app.use(createMessagesRouter(dependencies));
  app.use(createNotificationsRouter(dependencies));

  app.use(createCustomersRouter(dependencies));
  app.use(createInvoicePdfRouter(dependencies));
  app.use(createInvoiceEmailsRouter(dependencies));
  app.use(createSettlementRouter(dependencies));
  app.use(createInvoicesRouter(dependencies));

  app.use(createLedgerRouter(dependencies));
  app.use(createReportsRouter(dependencies));
  app.use(createExportsRouter(dependencies));

  app.use(createTaxRouter(dependencies));
  app.use(createDeadlinesRouter(dependencies));

  app.use(handleError);
  return app;
}
