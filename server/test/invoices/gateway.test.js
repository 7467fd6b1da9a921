import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPayLinkId } from '../../src/invoices/gateway.js';
import { createSentInvoice, getPayPath } from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ paymentGateway: null });

test('offers only bank transfer when no gateway is configured', async () => {
  const owner = await server.createOwner({ iban: 'AE070331234567890123456' });

  const { text } = await server.agent.get(
    getPayPath(await createSentInvoice(owner)),
  );

  assert.deepEqual(text.match(/Pay by [\w ]+/g), ['Pay by bank transfer']);
});

test('accepts no paid event when no gateway is configured', async () => {
  const response = await server.agent
    .post('/gateway/paid')
    .send({ linkId: 'link', amount: '1.00', ref: 'ref-1' });

  assert.equal(response.status, 401);
});

test('fails link creation after 8 seconds without a response', async t => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const silentGateway = { createLink: () => new Promise(() => {}) };

  const linkId = createPayLinkId(silentGateway, { id: 'invoice-1' });
  t.mock.timers.tick(8000);

  await assert.rejects(linkId, { code: 'pay_link_failed' });
});
