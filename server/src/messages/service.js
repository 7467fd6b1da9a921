import { randomUUID } from 'node:crypto';
import { messageSchema } from '@marsa/domain/messages';
import { runWithCompanyLock } from '../companies/lock.js';
import { storeUpload } from '../files/uploads.js';
import { requireValidInput } from '../http/contract.js';
import { ApiError, requireFound } from '../http/errors.js';
import { markNotificationsRead } from '../notifications/queries.js';
import { notifyUser } from '../notifications/service.js';
import {
  findLastMessage,
  findMessage,
  insertMessage,
  updateReadMarks,
} from './queries.js';
import { findThread, insertThreadIfMissing } from './threadQueries.js';

const RECIPIENT_IDLE_MS = 5 * 60 * 1000;

const buildAttachmentColumns = ({ fileKey, ...attachment }) => ({
  attachmentKey: fileKey,
  attachment,
});

/** False while the recipient is active in the thread, or has not read the previous message yet. */
function shouldNotifyRecipient(previousMessage, { senderRole, sentAt }) {
  if (!previousMessage) {
    return true;
  }
  const lastActivityTime =
    previousMessage.senderRole === senderRole
      ? previousMessage.readAt
      : previousMessage.sentAt;
  return (
    lastActivityTime !== null && sentAt - lastActivityTime >= RECIPIENT_IDLE_MS
  );
}

/**
 * Adds a message, and creates thread `threadId` with its first one. Repeating an `id` returns the
 * stored message. `file` is a stored upload.
 */
export async function sendMessage(
  { pool, clock },
  { user: sender, params, body: input },
  file,
) {
  const { companyId, threadId } = params;
  const { id = randomUUID() } = input;
  const { body } = requireValidInput(messageSchema, input, {
    hasAttachment: Boolean(file),
  });
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    const existingMessage = await findMessage(client, {
      companyId,
      threadId,
      messageId: id,
    });
    if (existingMessage) {
      return existingMessage;
    }
    await insertThreadIfMissing(client, {
      id: threadId,
      companyId,
      topic: body ?? file.fileName,
    });
    requireFound(await findThread(client, companyId, threadId), 'thread');
    const previousMessage = await findLastMessage(client, threadId);
    const message = await insertMessage(client, {
      id,
      threadId,
      companyId,
      senderId: sender.id,
      senderRole: sender.role,
      body: body ?? '',
      sentAt: clock.getCurrentTime(),
      ...(file && buildAttachmentColumns(file)),
    });
    if (shouldNotifyRecipient(previousMessage, message)) {
      await notifyUser(client, {
        userId: sender.role === 'client' ? company.advisorId : company.ownerId,
        companyId,
        type: `message_from_${sender.role}`,
        subject: { type: 'thread', id: threadId },
        shouldEmail: true,
        createdAt: message.sentAt,
      });
    }
    return message;
  });
}

export async function sendAttachment(dependencies, request) {
  const { fileStore } = dependencies;
  const file = await storeUpload(dependencies, request);
  const message = await sendMessage(dependencies, request, file).catch(
    async error => {
      // After any other error the commit may have succeeded, so the file must stay.
      if (error instanceof ApiError) {
        await fileStore.delete(file.fileKey);
      }
      throw error;
    },
  );
  const isRepeatedRequest = message.attachmentKey !== file.fileKey;
  if (isRepeatedRequest) {
    await fileStore.delete(file.fileKey);
  }
  return message;
}

export function markThreadRead({ pool, clock }, reader, ids) {
  return runWithCompanyLock(pool, ids.companyId, async client => {
    requireFound(await findMessage(client, ids), 'message');
    await updateReadMarks(client, {
      ...ids,
      readerRole: reader.role,
      readAt: clock.getCurrentTime(),
    });
    await markNotificationsRead(client, reader.id, { threadId: ids.threadId });
  });
}
