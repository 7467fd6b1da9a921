import { buildLine } from '../../server/test/support/invoices.js';
import { readBody } from '../support/backend.mjs';
import { expect } from '../support/fixtures.mjs';
import { openOfflineWithDraft } from '../support/offline.mjs';
import { test } from '../support/screenshotFixtures.mjs';

test('offline changes', async ({ phone, backend, t, capture }) => {
  const { owner, draft } = await openOfflineWithDraft(phone, backend);
  await expect(phone.getText(t('sync.offline'))).toBeVisible();
  await capture('offline-home');
  await phone.openTab(t('invoices.title'));
  await phone.press(/^Falcon Events/);
  await phone.press(t('invoices.saveDraft'));
  await capture('offline-invoices');
  await phone.press(t('sync.offlineWithChanges', { count: 1 }));
  await capture('changes-waiting');

  const { id, version, customerId, issueDate, dueDate } = draft;
  const lines = [
    buildLine({ description: 'Two-day workshop', unitPrice: '900.00' }),
  ];
  await readBody(
    owner.put(`/invoices/${id}`, {
      version,
      customerId,
      issueDate,
      dueDate,
      lines,
    }),
  );
  await phone.unblockApi();
  await phone.getControl(t('sync.keepMine')).waitFor();
  await capture('changes-conflict');
  await phone.press(t('common.back'));
  await capture('changes-banner');
  await phone.press(t('sync.refusedChanges', { count: 1 }));
  await phone.press(t('common.discard'));
  await capture('changes-discard');
  await phone.press(t('common.cancel'));
  await phone.press(t('sync.keepMine'));
  await expect(phone.getText(t('sync.emptyTitle'))).toBeVisible();
  await capture('changes-empty');
});

test('a request that was edited after a lost response', async ({
  phone,
  backend,
  t,
  capture,
}) => {
  await phone.open(await backend.createOwner());
  await phone.openTab(t('services.title'));
  await phone.pressText(t('services.types.licence_renewal.title'));
  await phone.press(t('stepForm.start'));
  await phone.press(t('common.continue'));
  await phone.press(t('common.continue'));
  await phone.page.route(
    '**/cases',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.press(t('stepForm.submit'));
  await phone.getText(t('errors.offline')).waitFor();
  await phone.press(t('common.previous'));
  await phone.press(t('common.previous'));
  await phone.fill(t('renewalForm.licenceNo'), 'IFZA-77001');
  await phone.press(t('common.continue'));
  await phone.press(t('common.continue'));
  await phone.press(t('stepForm.submit'));
  await phone.getText(t('sync.earlierAnswers.title')).waitFor();
  await capture('request-earlier-answers');
});
