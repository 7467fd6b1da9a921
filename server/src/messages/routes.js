import { Router } from 'express';
import { requireAdvisor } from '../auth/guards.js';
import { sendStoredFile } from '../files/uploads.js';
import { requireFound } from '../http/errors.js';
import { findAttachment, listMessages } from './queries.js';
import { markThreadRead, sendAttachment, sendMessage } from './service.js';
import { findThread, listThreads, listUnreadThreads } from './threadQueries.js';

const LIST_PATH = '/companies/:companyId/threads';
const THREAD_PATH = `${LIST_PATH}/:threadId`;
const MESSAGE_PATH = `${THREAD_PATH}/messages/:messageId`;

export function createMessagesRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();
  const requireThread = async ({ companyId, threadId }) =>
    requireFound(await findThread(pool, companyId, threadId), 'thread');

  router.get(
    '/advisor/threads',
    requireAdvisor,
    async ({ user, query }, response) => {
      response.json(await listThreads(pool, { advisorId: user.id }, query));
    },
  );

  router.get('/unread-threads', async ({ user }, response) => {
    response.json({ threads: await listUnreadThreads(pool, user) });
  });

  router.get(LIST_PATH, async ({ company, query }, response) => {
    response.json(await listThreads(pool, { companyId: company.id }, query));
  });

  router.get(THREAD_PATH, async ({ params }, response) => {
    response.json(await requireThread(params));
  });

  router.get(`${THREAD_PATH}/messages`, async ({ params, query }, response) => {
    const thread = await requireThread(params);
    response.json(await listMessages(pool, thread.id, query));
  });

  router.post(`${THREAD_PATH}/messages`, async (request, response) => {
    response.status(201).json(await sendMessage(dependencies, request));
  });

  router.post(`${THREAD_PATH}/attachments`, async (request, response) => {
    response.status(201).json(await sendAttachment(dependencies, request));
  });

  router.post(`${MESSAGE_PATH}/read`, async ({ user, params }, response) => {
    await markThreadRead(dependencies, user, params);
    response.status(204).end();
  });

  router.get(`${MESSAGE_PATH}/file`, async ({ params }, response) => {
    const { attachmentKey, attachment } = requireFound(
      await findAttachment(pool, params),
      'attachment',
    );
    await sendStoredFile(dependencies, response, {
      ...attachment,
      fileKey: attachmentKey,
    });
  });

  return router;
}
