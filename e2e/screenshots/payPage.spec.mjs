import { addDays } from '@marsa/domain/dates';
import { seedLogo } from '../../server/dev/seed/logo.js';
import {
  buildLine,
  createCreditNote,
  createCustomer,
  createPayment,
  createSentInvoice,
  postPaidEvent,
  voidInvoice,
} from '../../server/test/support/invoices.js';
import { readBody } from '../support/backend.mjs';
import { expect } from '../support/fixtures.mjs';
import { test } from '../support/screenshotFixtures.mjs';

const LINES = [
  buildLine({ description: 'Brand identity', unitPrice: '10000.00' }),
  buildLine({
    description: 'Packaging design',
    qty: '2.5',
    unitPrice: '800.00',
  }),
];

async function createSupplier(backend, language) {
  const { currentDate } = backend;
  const owner = await backend.createOwner({
    iban: 'AE070331234567890123456',
    vatRegistrationDate: addDays(currentDate, -60),
  });
  await readBody(owner.root.patch('/me', { name: owner.user.name, language }));
  const createInvoice = fields =>
    createSentInvoice(owner, {
      issueDate: addDays(currentDate, -20),
      dueDate: addDays(currentDate, 10),
      reference: 'PO-148',
      lines: LINES,
      ...fields,
    });
  return { owner, createInvoice };
}

/** Sizes the viewport to the page, so that one image shows all of it. */
async function capturePage(capture, page, name) {
  const { width } = page.viewportSize();
  await page.setViewportSize({ width, height: 500 });
  await page.evaluate(() => document.fonts.ready);
  const { scrollWidth, scrollHeight } = await page.evaluate(() => ({
    scrollWidth: document.documentElement.scrollWidth,
    scrollHeight: document.documentElement.scrollHeight,
  }));
  expect(scrollWidth).toBe(width);
  await page.setViewportSize({ width, height: scrollHeight });
  await capture(name);
}

test('pay page', async ({ phone: { page }, backend, capture }) => {
  const { owner, createInvoice } = await createSupplier(backend, 'en');
  const captureLink = async ({ payUrl }, name) => {
    await page.goto(payUrl);
    await capturePage(capture, page, `pay-${name}`);
  };
  const overdueInvoice = await createInvoice({
    dueDate: addDays(backend.currentDate, -3),
    lines: [buildLine({ unitPrice: '123456789.00' })],
  });
  await captureLink(overdueInvoice, 'overdue');

  await seedLogo({ owner });
  const invoice = await createInvoice({ note: 'Thank you for your business.' });
  await captureLink(invoice, 'unpaid');
  const setFailures = body => backend.agent.put('/gateway/failures').send(body);
  await setFailures({ failsToCreateCheckouts: true });
  await page.getByRole('button').click();
  await setFailures({});
  await capturePage(capture, page, 'pay-checkout-failed');
  await createPayment(owner, invoice, { amount: '5000.00' });
  await captureLink(invoice, 'partly-paid');
  await postPaidEvent(backend, invoice, '7600.00');
  await captureLink(invoice, 'paid');
  await createCreditNote(owner, invoice, { lineNet: '1000.00' });
  await captureLink(invoice, 'credited');

  const voidedInvoice = await createInvoice();
  await voidInvoice(owner, voidedInvoice);
  await captureLink(voidedInvoice, 'void');
  await captureLink({ payUrl: `${invoice.payUrl}x` }, 'unknown');
});

test('invoice e-mails', async ({
  phone: { page },
  backend,
  capture,
  locale,
}) => {
  const { owner, createInvoice } = await createSupplier(
    backend,
    locale.slice(0, 2),
  );
  const customer = await createCustomer(owner);
  let emailCount = 0;
  async function captureNextEmail(name) {
    emailCount += 1;
    await expect(async () => {
      await page.goto(`${process.env.API_URL}/dev/inbox?to=${customer.email}`);
      expect(await page.locator('iframe').count()).toBe(emailCount);
    }).toPass();
    await page.setContent(
      await page.locator('iframe').first().getAttribute('srcdoc'),
    );
    await capturePage(capture, page, `email-${name}`);
  }

  const invoice = await createInvoice({
    customerId: customer.id,
    dueDate: addDays(backend.currentDate, -3),
  });
  await captureNextEmail('invoice');
  await readBody(
    owner.post(`/invoices/${invoice.id}/emails`, { kind: 'reminder' }),
  );
  await captureNextEmail('reminder');
  await createCreditNote(owner, invoice, { lineNet: '1000.00' });
  await captureNextEmail('credit-note');
  await postPaidEvent(backend, invoice, '11550.00');
  await captureNextEmail('receipt');
});
