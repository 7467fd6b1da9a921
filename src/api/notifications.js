/** @typedef {import('./schema').components['schemas']['Notification']} Notification */

/** @returns {Promise<{ items: Notification[], nextCursor: string | null }>} */
export const listNotifications = (client, query) =>
  client.get('/notifications', { query });

export const countUnreadNotifications = client =>
  client.get('/notifications/unread-count');

/** Marks every notification when `id` is undefined. */
export const markNotificationsRead = (client, id) =>
  client.post('/notifications/read', { body: { id } });
