import { enqueueJob } from '../jobs/queue.js';
import { publishLiveEvent } from '../live/events.js';
import { insertNotification } from './queries.js';

/**
 * Adds an item to a user's notification list, inside the caller's SQL transaction.
 *
 * The text is `notifications.types.<type>.title` and `.body` in the calling feature's own strings
 * file: in the app, and also in server/src/i18n when `shouldEmail` is true. Both receive `params`
 * and `companyName`. A param is formatted by the suffix of its name: `…Date` (YYYY-MM-DD), `…Time`
 * (a timestamp, shown with its day in UAE time) and `…Amount` (a decimal string, shown with "AED").
 * `count` selects a plural form, and `$t(cases.stages.{{stage}})` translates an enum value.
 *
 * @param {object} notification
 * @param {string | null} notification.userId Nothing happens when it is null.
 * @param {string} notification.companyId
 * @param {string} notification.type
 * @param {Record<string, string | number>} [notification.params]
 * @param {{ type: 'case' | 'invoice' | 'thread' | 'taxPeriod' | 'deadlines' | 'company', id?: string }} notification.subject
 *   What a tap opens; the app maps each type to a screen in notifications/subjectRoutes.js.
 * @param {boolean} [notification.shouldEmail] Also queues an e-mail in the user's language.
 * @param {Date} notification.createdAt
 */
export async function notifyUser(
  client,
  { userId, companyId, type, params = {}, subject, shouldEmail, createdAt },
) {
  if (!userId) {
    return;
  }
  const { id } = await insertNotification(client, {
    userId,
    companyId,
    type,
    params,
    subjectType: subject.type,
    subjectId: subject.id ?? null,
    createdAt,
  });
  if (shouldEmail) {
    await enqueueJob(client, 'send_notification_email', { notificationId: id });
  }
  await publishLiveEvent(client, [userId], { type: 'notifications' });
}
