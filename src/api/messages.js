/** @typedef {import('./schema').components['schemas']['Thread']} Thread */
/** @typedef {import('./schema').components['schemas']['ThreadSummary']} ThreadSummary */
/** @typedef {import('./schema').components['schemas']['Message']} Message */

const LIST_ROUTE = '/companies/{companyId}/threads';
const THREAD_ROUTE = `${LIST_ROUTE}/{threadId}`;

/** @returns {Promise<{ items: ThreadSummary[], nextCursor: string | null }>} */
export const listThreads = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

/** @returns {Promise<{ items: ThreadSummary[], nextCursor: string | null }>} */
export const listAdvisorThreads = (client, query) =>
  client.get('/advisor/threads', { query });

export const listUnreadThreads = client => client.get('/unread-threads');

/** @returns {Promise<Thread>} */
export const getThread = (client, companyId, threadId) =>
  client.get(THREAD_ROUTE, { path: { companyId, threadId } });

/** @returns {Promise<{ items: Message[], nextCursor: string | null }>} */
export const listMessages = (client, companyId, { threadId, ...query }) =>
  client.get(`${THREAD_ROUTE}/messages`, {
    path: { companyId, threadId },
    query,
  });

/** @returns {Promise<Message>} */
export function sendMessage(
  client,
  companyId,
  { threadId, file, onProgress, ...fields },
) {
  const path = { companyId, threadId };
  return file
    ? client.upload(`${THREAD_ROUTE}/attachments`, {
        path,
        fields,
        file,
        onProgress,
      })
    : client.post(`${THREAD_ROUTE}/messages`, { path, body: fields });
}

export const markMessagesRead = (client, companyId, { threadId, messageId }) =>
  client.post(`${THREAD_ROUTE}/messages/{messageId}/read`, {
    path: { companyId, threadId, messageId },
  });

export const getAttachmentPath = (companyId, message) =>
  `/companies/${companyId}/threads/${message.threadId}/messages/${message.id}/file`;
