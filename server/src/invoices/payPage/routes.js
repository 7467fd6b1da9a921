import { isPositiveAmount } from '@marsa/domain/money';
import { Router } from 'express';
import helmet from 'helmet';
import { recordCardPayment } from '../payments.js';
import { findInvoiceByPayToken } from '../queries.js';
import { getPayUrl, serializeInvoice } from '../serialize.js';
import { renderPayPage } from './render.js';

// The page runs no script. `form-action` stays open because the form redirects to the card vendor.
const setPagePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    frameAncestors: ["'none'"],
  },
});

/** The routes that an invoice's recipient and the card vendor use, without a session. */
export function createPayPageRouter(dependencies) {
  const { pool, config, paymentGateway } = dependencies;
  const canPayByCard = invoice =>
    Boolean(paymentGateway && invoice?.payLinkId) &&
    isPositiveAmount(invoice.balance);
  const router = Router();

  router.get('/pay/:payToken', setPagePolicy, async (request, response) => {
    const invoice = await findInvoiceByPayToken(pool, request.params.payToken);
    const language = request.acceptsLanguages('en', 'ar') || 'en';
    response
      .status(invoice ? 200 : 404)
      .set('X-Robots-Tag', 'noindex')
      .send(
        renderPayPage(invoice && serializeInvoice(dependencies, invoice), {
          language,
          canPayByCard: canPayByCard(invoice),
        }),
      );
  });

  router.post('/pay/:payToken', async (request, response) => {
    const { payToken } = request.params;
    const invoice = await findInvoiceByPayToken(pool, payToken);
    const returnUrl = getPayUrl(config, encodeURIComponent(payToken));
    const checkout = {
      linkId: invoice?.payLinkId,
      amount: invoice?.balance,
      returnUrl,
    };
    response.redirect(
      303,
      canPayByCard(invoice)
        ? await paymentGateway.createCheckoutUrl(checkout)
        : returnUrl,
    );
  });

  if (paymentGateway) {
    const paid = (linkId, amount, ref) =>
      recordCardPayment(dependencies, { linkId, amount, ref });
    router.use('/gateway', paymentGateway.createRouter({ paid }));
  }
  return router;
}
