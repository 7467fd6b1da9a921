import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { readBody } from '../../server/dev/actors.js';
import {
  createPdfFile,
  JPEG_FILE,
  PDF_FILE,
} from '../../server/test/support/files.js';
import { createTransaction } from '../../server/test/support/ledger.js';
import { test } from '../support/screenshotFixtures.mjs';
import { waitUntilDrawn } from '../support/waitUntilDrawn.mjs';

const ICON_FILE = await readFile(
  new URL(
    '../../ios/Marsa/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    import.meta.url,
  ),
);

test('attaching a file', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.createOwner());
  await phone.page.evaluate(() =>
    localStorage.setItem('preview:cameraPermission', 'denied'),
  );
  await phone.press(t('home.addExpense'));
  await phone.pressText(t('books.attachReceipt'));
  await capture('file-sources');
  await phone.press(t('files.takePhoto'));
  await phone.getText(t('files.errorTitles.camera_denied')).waitFor();
  await capture('file-camera-denied');
  await phone.attachFile({
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: createPdfFile(12 * 1024 * 1024),
  });
  await phone.getText(t('errors.file_too_large')).waitFor();
  await capture('file-too-large');
});

for (const [name, fileName, buffer] of [
  ['pdf', 'Office lease 2027.pdf', PDF_FILE],
  ['image', 'Signboard.png', ICON_FILE],
  ['damaged', 'Taxi.jpg', JPEG_FILE],
]) {
  test(`file preview: ${name}`, async ({ phone, backend, t, capture }) => {
    const owner = await backend.createOwner();
    const { id } = await createTransaction(owner, {
      date: backend.currentDate,
      description: 'Office rent',
    });
    await readBody(
      owner
        .post(`/transactions/${id}/receipt`)
        .field('id', randomUUID())
        .attach('file', buffer, fileName),
    );
    await phone.open(owner);
    await phone.openTab(t('books.title'));
    await phone.pressText('Office rent');
    await phone.pressText(fileName);
    await phone.getControl(t('files.share')).waitFor();
    await (name === 'damaged'
      ? phone.getText(t('files.previewFailedTitle')).waitFor()
      : waitUntilDrawn(phone.page));
    await capture(`file-preview-${name}`);
  });
}
