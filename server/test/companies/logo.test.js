import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { drawLogo } from '../../dev/seed/logo.js';
import { JPEG_FILE, PDF_FILE } from '../support/files.js';
import { createSentInvoice } from '../support/invoices.js';
import { downloadPdf, hasImage } from '../support/pdf.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const LOGO = drawLogo();
const PNG_WIDTH_OFFSET = 16;

const uploadLogo = (owner, bytes = LOGO) =>
  owner.post('/logo').attach('file', bytes, 'logo.png');

function resizeHeader(width) {
  const bytes = Buffer.from(LOGO);
  bytes.writeUInt32BE(width, PNG_WIDTH_OFFSET);
  return bytes;
}

test('serves an uploaded logo without a session', async () => {
  const { logoId } = await readBody(uploadLogo(await server.createOwner()));

  assert.deepEqual((await server.agent.get(`/logos/${logoId}`)).body, LOGO);
});

test('stops serving a removed logo that no invoice shows', async () => {
  const owner = await server.createOwner();
  const { logoId } = await readBody(uploadLogo(owner));

  await readBody(owner.delete('/logo'));

  assert.equal((await server.agent.get(`/logos/${logoId}`)).status, 404);
});

test('keeps a removed logo on the invoice that was sent with it', async () => {
  const owner = await server.createOwner();
  await readBody(uploadLogo(owner));
  const invoice = await createSentInvoice(owner);

  await readBody(owner.delete('/logo'));

  assert.ok(hasImage(await downloadPdf(owner, `/invoices/${invoice.id}`)));
});

test("ignores another company's logoId in the settings", async () => {
  const { logoId } = await readBody(uploadLogo(await server.createOwner()));
  const owner = await server.createOwner();

  assert.equal((await readBody(owner.patch('', { logoId }))).logoId, null);
});

for (const [description, bytes, expectedCode] of [
  ['a PDF', PDF_FILE, 'file_type_not_allowed'],
  ['a truncated PNG', LOGO.subarray(0, 200), 'logo_unreadable'],
  ['a PNG 4001 pixels wide', resizeHeader(4001), 'logo_too_large'],
  [
    'a file above 2 MB',
    Buffer.concat([LOGO, Buffer.alloc(2 * 1024 * 1024)]),
    'logo_too_large',
  ],
]) {
  test(`rejects ${description}`, async () => {
    const response = await uploadLogo(await server.createOwner(), bytes);

    assert.deepEqual(response.body.fields, { file: expectedCode });
  });
}

for (const [description, bytes] of [
  ['JPEG', JPEG_FILE],
  ['PNG', resizeHeader(241)],
]) {
  test(`e-mails the PDF when the logo is an undecodable ${description}`, async () => {
    const owner = await server.createOwner();
    await readBody(uploadLogo(owner, bytes));
    const invoice = await createSentInvoice(owner);

    await server.runJobs();

    const [{ attachments }] = server.listEmails(invoice.recipient.email);
    assert.equal(attachments[0].filename, 'INV-0001.pdf');
  });
}
