import { sendMessage } from '../../server/test/support/messages.js';
import { expect } from '../support/fixtures.mjs';
import { test } from '../support/screenshotFixtures.mjs';

const RECEIPT = {
  name: 'dinner-receipt.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(184320, '%PDF-1.4\n'),
};

test('support and notifications', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.press(new RegExp(`^${t('notifications.title')}`));
  await capture('notifications');
  await phone.press(t('common.back'));
  await phone.openTab(t('support.title'));
  await capture('support');
  await phone.pressText(/^Can I claim the VAT/);
  await phone.press(t('files.attachFile'));
  await phone.attachFile(RECEIPT);
  await phone.fill(
    t('support.write'),
    'Here it is. We were four, and two of us were from the client.',
  );
  await capture('support-composer');
  await phone.press(t('common.send'));
  await expect(phone.getControl(t('support.write'), 'textbox')).toBeEmpty();
  await capture('support-thread');
});

test('support without a conversation', async ({
  phone,
  backend,
  t,
  capture,
}) => {
  await phone.open(await backend.createOwner());
  await phone.press(t('notifications.title'));
  await capture('notifications-empty');
  await phone.press(t('common.back'));
  await phone.openTab(t('support.title'));
  await capture('support-empty');
  await phone.press(t('support.newThread'));
  await capture('support-new');
  await phone.fill(t('support.write'), 'A long question. '.repeat(240));
  await capture('support-too-long');
});

test("an advisor's messages", async ({ phone, backend, t, capture }) => {
  const owner = await backend.createOwner();
  await sendMessage(owner, {
    body: 'Does my wife need an attested marriage certificate for her visa?',
  });
  await phone.open(await backend.getUser(owner.company.advisorId));
  await phone.openTab(t('support.messages'));
  await capture('advisor-messages');
  await phone.page
    .getByText(/^Does my wife/)
    .first()
    .click();
  await capture('advisor-thread');
});
