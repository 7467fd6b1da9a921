export const LANGUAGE_KEY = 'language';
export const USER_KEY = 'currentUser';

/** Everything stored for a user has this prefix, so that signing out can remove all of it. */
export const getUserKey = (userId, name) => `user:${userId}:${name}`;

export async function readJson(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

export function writeJson(storage, key, value) {
  return storage.setItem(key, JSON.stringify(value));
}

export async function clearUserStorage(storage, userId) {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(getUserKey(userId, '')))
      .map(key => storage.removeItem(key)),
  );
}
