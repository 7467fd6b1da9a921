import { randomUUID } from 'node:crypto';
import { readBody } from '../../dev/actors.js';

export const ATTACHMENT_BYTES = Buffer.from('%PDF-1.4\nreceipt');

/** Starts a new thread unless `threadId` is given. */
export const sendMessage = (
  actor,
  { threadId = randomUUID(), ...fields } = {},
) =>
  readBody(
    actor.post(`/threads/${threadId}/messages`, {
      body: 'Can I claim this VAT?',
      ...fields,
    }),
  );

export const sendAttachment = (
  actor,
  { threadId = randomUUID(), ...fields } = {},
) =>
  readBody(
    actor
      .post(`/threads/${threadId}/attachments`)
      .field(fields)
      .attach('file', ATTACHMENT_BYTES, 'receipt.pdf'),
  );

export const markRead = (actor, { threadId, id }) =>
  readBody(actor.post(`/threads/${threadId}/messages/${id}/read`));
