import { invoiceTasks } from '../invoices/tasks.js';

/** Each task is `(dependencies, payload, helpers) => Promise<void>` and runs at least once. */
export const tasks = {
  ...invoiceTasks,
};
