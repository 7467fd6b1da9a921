/**
 * The interface that a card vendor's adapter implements. Amounts are AED decimal strings.
 * docs/payments.md has an example adapter.
 *
 * @typedef {object} PaymentGateway
 * @property {(invoice: GatewayInvoice, options: CallOptions) => Promise<{ linkId: string }>} createLink
 *   Registers an invoice that is being sent. `linkId` is unique to the invoice. A rejection leaves
 *   the invoice a draft, and a retry calls createLink again with the same `invoice.id`.
 * @property {(checkout: Checkout, options: CallOptions) => Promise<string>} createCheckoutUrl
 *   Returns the address of the vendor's payment page. Called each time the payer chooses to pay by card.
 * @property {(events: { paid: PaidHandler }) => import('express').Router} createRouter
 *   Returns the vendor's webhook, mounted at /gateway with no session check and no body parser. It
 *   must verify the vendor's signature, and acknowledge an event only after `paid` has resolved.
 *
 * @typedef {{ id: string, number: string, total: string, recipient: { name: string, email: string } }} GatewayInvoice
 *
 * @typedef {object} Checkout
 * @property {string} linkId
 * @property {string} amount The invoice's current balance, which can be less than its total.
 * @property {string} returnUrl The pay page, where the payer returns afterwards.
 *
 * @typedef {object} CallOptions
 * @property {AbortSignal} signal Aborts after 8 seconds, when the call counts as failed.
 *
 * @callback PaidHandler Records a card payment. Idempotent on `ref`.
 * @param {string} linkId
 * @param {string} amount
 * @param {string} ref The vendor's unique id of the charge.
 * @returns {Promise<void>}
 */
export {};
