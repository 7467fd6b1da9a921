import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  runOnce,
} from 'graphile-worker';
import { schedules, tasks } from './tasks.js';

// A run that was missed while no instance was up starts at the next start-up, up to 12 hours late.
const CRON_OPTIONS = { backfillPeriod: 12 * 60 * 60 * 1000 };

function buildRunnerOptions(dependencies) {
  const { logger, pool } = dependencies;
  const bindTask = ([name, task]) => [
    name,
    (payload, helpers) => task(dependencies, payload, helpers),
  ];
  return {
    pgPool: pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(Object.entries(tasks).map(bindTask)),
    logger: new Logger(
      () => (level, message) =>
        level === 'error' ? logger.error(message) : logger.debug(message),
    ),
  };
}

export function migrateJobTables(dependencies) {
  return runMigrations(buildRunnerOptions(dependencies));
}

export function startWorker(dependencies) {
  return run({
    ...buildRunnerOptions(dependencies),
    concurrency: 4,
    parsedCronItems: parseCronItems(
      schedules.map(schedule => ({ options: CRON_OPTIONS, ...schedule })),
    ),
  });
}

/** Runs every job that is due, then resolves. */
export function runDueJobs(dependencies) {
  return runOnce(buildRunnerOptions(dependencies));
}
