import { createUnavailableError } from '../http/errors.js';

// Shorter than the app's request timeout. createLink also holds the company lock while it runs.
const GATEWAY_TIMEOUT_MS = 8000;

/** Rejects at the timeout, even when the adapter ignores `signal`. */
async function callWithTimeout(call) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`No response within ${GATEWAY_TIMEOUT_MS} ms`));
      controller.abort();
    }, GATEWAY_TIMEOUT_MS);
  });
  try {
    return await Promise.race([call({ signal: controller.signal }), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the gateway's link id, or null when no gateway is configured. */
export async function createPayLinkId(paymentGateway, invoice) {
  if (!paymentGateway) {
    return null;
  }
  try {
    const { linkId } = await callWithTimeout(options =>
      paymentGateway.createLink(invoice, options),
    );
    return linkId;
  } catch (error) {
    throw createUnavailableError(
      'pay_link_failed',
      `PaymentGateway.createLink failed for invoice ${invoice.id}`,
      error,
    );
  }
}

export const createCheckoutUrl = (paymentGateway, checkout) =>
  callWithTimeout(options =>
    paymentGateway.createCheckoutUrl(checkout, options),
  );
