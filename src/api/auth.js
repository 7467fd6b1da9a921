/** @typedef {import('./schema').components['schemas']['User']} User */

export const requestSignInCode = (client, body) =>
  client.post('/auth/code', { body });

/** @returns {Promise<{ token: string, user: User }>} */
export const verifySignInCode = (client, body) =>
  client.post('/auth/verify', { body });

export const revokeSession = client => client.post('/auth/sign-out');

/** @returns {Promise<User>} */
export const updateProfile = (client, body) => client.patch('/me', { body });

export const closeAccount = (client, body) =>
  client.post('/me/close', { body });
