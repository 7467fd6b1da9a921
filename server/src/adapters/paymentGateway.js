/**
 * The interface that a card vendor's adapter implements. Amounts are AED decimal strings.
 *
 * @typedef {object} PaymentGateway
 * @property {(invoice: { id: string, number: string, total: string }) => Promise<{ linkId: string }>} createLink
 *   Registers an invoice that is being sent. A rejection leaves the invoice a draft.
 * @property {(checkout: { linkId: string, amount: string, returnUrl: string }) => Promise<string>} createCheckoutUrl
 *   Returns the address of the vendor's page that charges `amount`, the invoice's current balance.
 * @property {(events: { paid: PaidHandler }) => import('express').Router} createRouter
 *   Returns the vendor's webhook, mounted at /gateway. It must verify the vendor's signature, and
 *   acknowledge an event only after `paid` has resolved.
 *
 * @callback PaidHandler Records a card payment. Idempotent on `ref`.
 * @param {string} linkId
 * @param {string} amount
 * @param {string} ref The vendor's unique id of the charge.
 * @returns {Promise<void>}
 */
export {};
