import { Router } from 'express';
import { publishLiveEvent } from '../live/events.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './queries.js';

export function createNotificationsRouter({ pool }) {
  const router = Router();

  router.get('/notifications', async ({ user, query }, response) => {
    response.json(await listNotifications(pool, user.id, query));
  });

  router.get('/notifications/unread-count', async ({ user }, response) => {
    response.json({ count: await countUnreadNotifications(pool, user.id) });
  });

  router.post('/notifications/read', async ({ user, body }, response) => {
    await markNotificationsRead(pool, user.id, {
      id: body.id,
      caseId: body.caseId,
    });
    await publishLiveEvent(pool, [user.id], { type: 'notifications' });
    response.status(204).end();
  });

  return router;
}
