import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@marsa/domain/auth';
import { isPositiveAmount } from '@marsa/domain/money';
import express, { Router } from 'express';
import helmet from 'helmet';
import { findBankAccount } from '../../companies/queries.js';
import { isConnectionError } from '../../database/errors.js';
import { listCreditNotes } from '../creditNoteQueries.js';
import { createCheckoutUrl } from '../gateway.js';
import { recordCardPayment } from '../payments.js';
import { sendPdf } from '../pdf/routes.js';
import { getCreditNotePdf, getInvoicePdf } from '../pdf/service.js';
import { findInvoiceByPayToken } from '../queries.js';
import { getPayUrl, serializeInvoice } from '../serialize.js';
import { renderPayPage } from './render.js';

const PAGE_PATH = '/pay/:payToken';
const PAY_TOKEN_PATTERN = /^[\w-]+$/;

// The page runs no script. `form-action` stays open because the form redirects to the card vendor.
const setPagePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

const serveFonts = express.static(
  fileURLToPath(new URL('../../../assets/fonts', import.meta.url)),
  { setHeaders: response => response.set('Cache-Control', 'max-age=2592000') },
);

/** The `lang` parameter of the page's switch, or else the browser's language. */
const getLanguage = request =>
  LANGUAGES.find(language => language === request.query.lang) ??
  (request.acceptsLanguages(...LANGUAGES) || 'en');

/** Shows the payer a page, not a JSON error, while PostgreSQL or the file store is unavailable. */
function handleOutage(error, request, response, next) {
  if (error.status !== 503 && !isConnectionError(error)) {
    next(error);
    return;
  }
  request.log.error({ error }, 'Request failed');
  response
    .status(503)
    .send(
      renderPayPage({ language: getLanguage(request), isUnavailable: true }),
    );
}

/** The routes that an invoice's recipient and the card vendor use, without a session. */
export function createPayPageRouter(dependencies) {
  const { pool, config, paymentGateway } = dependencies;
  const canPayByCard = invoice =>
    Boolean(paymentGateway && invoice.payLinkId) &&
    isPositiveAmount(invoice.balance);

  /** Sets `request.invoice`, or answers with the unknown-link page. */
  async function loadInvoice(request, response, next) {
    const { payToken } = request.params;
    response.set('X-Robots-Tag', 'noindex');
    request.invoice =
      PAY_TOKEN_PATTERN.test(payToken) &&
      (await findInvoiceByPayToken(pool, payToken));
    if (request.invoice) {
      next();
    } else {
      response
        .status(404)
        .send(renderPayPage({ language: getLanguage(request) }));
    }
  }

  async function renderInvoicePage(
    request,
    { hasCheckoutFailed = false } = {},
  ) {
    const { invoice } = request;
    return renderPayPage({
      invoice: serializeInvoice(dependencies, invoice),
      bankAccount: await findBankAccount(pool, invoice.companyId),
      creditNotes: await listCreditNotes(pool, invoice.id),
      pagePath: `/pay/${invoice.payToken}`,
      language: getLanguage(request),
      canPayByCard: canPayByCard(invoice),
      hasCheckoutFailed,
    });
  }

  const router = Router();
  router.use('/fonts', serveFonts);
  router.use(PAGE_PATH, setPagePolicy, loadInvoice);

  router.get(PAGE_PATH, async (request, response) => {
    response.send(await renderInvoicePage(request));
  });

  router.post(PAGE_PATH, async (request, response) => {
    const { invoice } = request;
    const returnUrl = `${getPayUrl(config, invoice.payToken)}?lang=${getLanguage(request)}`;
    if (!canPayByCard(invoice)) {
      response.redirect(303, returnUrl);
      return;
    }
    try {
      const checkoutUrl = await createCheckoutUrl(paymentGateway, {
        linkId: invoice.payLinkId,
        amount: invoice.balance,
        returnUrl,
      });
      response.redirect(303, checkoutUrl);
    } catch (error) {
      request.log.error({ error }, 'PaymentGateway.createCheckoutUrl failed');
      response
        .status(503)
        .send(await renderInvoicePage(request, { hasCheckoutFailed: true }));
    }
  });

  router.get(`${PAGE_PATH}/pdf`, async ({ invoice }, response) => {
    sendPdf(response, await getInvoicePdf(dependencies, invoice));
  });

  router.get(
    `${PAGE_PATH}/credit-notes/:creditNoteId/pdf`,
    async ({ invoice, params }, response) => {
      sendPdf(
        response,
        await getCreditNotePdf(dependencies, invoice, params.creditNoteId),
      );
    },
  );

  router.use('/pay', handleOutage);

  if (paymentGateway) {
    const paid = (linkId, amount, ref) =>
      recordCardPayment(dependencies, { linkId, amount, ref });
    router.use('/gateway', paymentGateway.createRouter({ paid }));
  }
  return router;
}
