import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { createUploadedDocument } from '../support/cases.js';
import { PDF_FILE } from '../support/files.js';
import { createCreditNote, createSentInvoice } from '../support/invoices.js';
import { createTransaction } from '../support/ledger.js';
import { sendAttachment } from '../support/messages.js';
import { createTenant } from '../support/tenant.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { owner, advisor } = await createTenant(server);
const { owner: otherOwner } = await createTenant(server);

/** Each function stores a file in the owner's company and returns its path under that company. */
const pathFactories = {
  'a case document': async () =>
    `/documents/${(await createUploadedDocument(owner)).id}/file`,
  async 'a chat attachment'() {
    const { threadId, id } = await sendAttachment(owner);
    return `/threads/${threadId}/messages/${id}/file`;
  },
  async 'a receipt'() {
    const path = `/transactions/${(await createTransaction(owner)).id}/receipt`;
    await readBody(owner.post(path).attach('file', PDF_FILE, 'receipt.pdf'));
    return path;
  },
  async "a credit note's PDF"() {
    const invoice = await createSentInvoice(owner);
    const creditNote = await createCreditNote(owner, invoice);
    return `/invoices/${invoice.id}/credit-notes/${creditNote.id}/pdf`;
  },
};

for (const [name, createPath] of Object.entries(pathFactories)) {
  describe(name, () => {
    let path;
    before(async () => {
      path = await createPath();
    });

    test("reaches the company's advisor, with caching forbidden", async () => {
      const { status, headers } = await advisor.get(path);

      assert.deepEqual([status, headers['cache-control']], [200, 'no-store']);
    });

    test("is hidden under another owner's own company", async () => {
      assert.equal((await otherOwner.get(path)).status, 404);
    });

    test("is hidden from another owner under the file's company", async () => {
      const response = await otherOwner.root.get(
        `/companies/${owner.company.id}${path}`,
      );

      assert.equal(response.status, 404);
    });
  });
}

test("exports none of another company's records", async () => {
  await createTransaction(owner, { description: 'Palm rent' });
  await createTransaction(otherOwner, { description: 'Falcon rent' });

  const { text } = await otherOwner.get('/exports/transactions');

  assert.deepEqual(text.match(/(Palm|Falcon) rent/g), ['Falcon rent']);
});
