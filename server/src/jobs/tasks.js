import { invoiceTasks } from '../invoices/tasks.js';
import { notificationTasks } from '../notifications/tasks.js';

/** Each task is `(dependencies, payload, helpers) => Promise<void>` and runs at least once. */
export const tasks = {
  ...invoiceTasks,
  ...notificationTasks,
};
