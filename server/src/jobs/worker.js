import { Logger, run, runMigrations, runOnce } from 'graphile-worker';
import { tasks } from './tasks.js';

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
    crontab: '',
  });
}

/** Runs every job that is due, then resolves. */
export function runDueJobs(dependencies) {
  return runOnce(buildRunnerOptions(dependencies));
}
