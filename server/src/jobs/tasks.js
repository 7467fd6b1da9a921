import { appointmentTasks } from '../appointments/tasks.js';
import { authSchedule, authTasks } from '../auth/tasks.js';
import { deadlineSchedule, deadlineTasks } from '../deadlines/tasks.js';
import { fileTasks } from '../files/tasks.js';
import { invoiceSchedules, invoiceTasks } from '../invoices/tasks.js';
import { notificationTasks } from '../notifications/tasks.js';

/** Each task is `(dependencies, payload, helpers) => Promise<void>` and runs at least once. */
export const tasks = {
  ...appointmentTasks,
  ...authTasks,
  ...deadlineTasks,
  ...fileTasks,
  ...invoiceTasks,
  ...notificationTasks,
};

/**
 * Recurring runs of `tasks`, each `{ task, match }`. `match` is a cron expression in UTC, so
 * '0 5 * * *' is 09:00 in the UAE. One instance enqueues each run. Tests start a run with enqueueJob.
 */
export const schedules = [authSchedule, deadlineSchedule, ...invoiceSchedules];
