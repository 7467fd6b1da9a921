import { deleteExpiredCredentials } from './queries.js';

export const authTasks = {
  delete_expired_credentials: ({ pool, clock }) =>
    deleteExpiredCredentials(pool, clock.getCurrentTime()),
};

export const authSchedule = {
  task: 'delete_expired_credentials',
  match: '30 23 * * *',
};
