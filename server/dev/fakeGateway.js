import { randomUUID } from 'node:crypto';
import { formatAmount } from '@marsa/domain/money';
import express from 'express';
import Handlebars from 'handlebars';

const renderCheckout = Handlebars.compile(`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test card payment</title>
<form method="post" style="max-width: 360px; margin: 48px auto; padding: 16px; font: 16px/1.5 system-ui">
  <p>Test gateway. No card is charged.</p>
  <h1>AED {{amount}}</h1>
  <button style="width: 100%; height: 52px; font: inherit">Pay</button>
</form>`);

/**
 * A PaymentGateway whose checkout page has one "Pay" button. POST /gateway/paid delivers any
 * `{ linkId, amount, ref }` event. PUT /gateway/failures sets `failsToCreateLinks` and
 * `failsToCreateCheckouts`, which make createLink and createCheckoutUrl reject.
 */
export function createFakeGateway(publicUrl) {
  const gateway = {
    failsToCreateLinks: false,
    failsToCreateCheckouts: false,

    async createLink() {
      if (gateway.failsToCreateLinks) {
        throw new Error(
          'createLink rejected because failsToCreateLinks is true',
        );
      }
      return { linkId: `link_${randomUUID()}` };
    },

    async createCheckoutUrl(checkout) {
      if (gateway.failsToCreateCheckouts) {
        throw new Error(
          'createCheckoutUrl rejected because failsToCreateCheckouts is true',
        );
      }
      return `${publicUrl}/gateway/checkout?${new URLSearchParams({ ...checkout, ref: randomUUID() })}`;
    },

    createRouter({ paid }) {
      const router = express.Router();
      router.get('/checkout', ({ query }, response) => {
        response.send(renderCheckout({ amount: formatAmount(query.amount) }));
      });
      router.post('/checkout', async ({ query }, response) => {
        await paid(query.linkId, query.amount, query.ref);
        response.redirect(303, query.returnUrl);
      });
      router.post('/paid', express.json(), async ({ body }, response) => {
        await paid(body.linkId, body.amount, body.ref);
        response.status(204).end();
      });
      router.put('/failures', express.json(), ({ body }, response) => {
        gateway.failsToCreateLinks = body?.failsToCreateLinks === true;
        gateway.failsToCreateCheckouts = body?.failsToCreateCheckouts === true;
        response.status(204).end();
      });
      return router;
    },
  };
  return gateway;
}
