/** @typedef {import('./schema').components['schemas']['Notification']} Notification */

/** @returns {Promise<{ items: Notification[], nextCursor: string | null }>} */
export const listNotifications = (client, query) =>
  client.get('/notifications', { query });

export const countUnreadNotifications = client =>
  client.get('/notifications/unread-count');

/** `filter` is `{ id }`, `{ caseId }`, or `{}` for every notification. */
export const markNotificationsRead = (client, filter) =>
  client.post('/notifications/read', { body: filter });
