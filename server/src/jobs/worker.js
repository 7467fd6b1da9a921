import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  runOnce,
} from 'graphile-worker';
import { startLeaseRenewal } from './leases.js';
import { schedules, tasks } from './tasks.js';

// A run that was missed while no instance was up starts at the next start-up, up to 12 hours late.
const CRON_OPTIONS = { backfillPeriod: 12 * 60 * 60 * 1000 };
// Only a batched job result is retried. Without batching, a lost connection is an unhandled rejection.
const BATCH_OPTIONS = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };
const RESTART_DELAY_MS = 5000;

function bindTask(dependencies, task, runningJobIds) {
  return async (payload, helpers) => {
    const { id: jobId, task_identifier: taskName, attempts } = helpers.job;
    runningJobIds.add(jobId);
    try {
      await task(dependencies, payload, helpers);
    } catch (error) {
      dependencies.logger.error(
        { error, jobId, taskName, attempts },
        'Job failed',
      );
      // graphile-worker logs and stores the message, and the original one can quote user data.
      throw new Error(`${error.name} with code ${error.code ?? 'none'}`);
    } finally {
      runningJobIds.delete(jobId);
    }
  };
}

function buildRunnerOptions(dependencies, runningJobIds = new Set()) {
  const { logger, pool } = dependencies;
  return {
    pgPool: pool,
    noHandleSignals: true,
    preset: { worker: BATCH_OPTIONS },
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        bindTask(dependencies, task, runningJobIds),
      ]),
    ),
    // bindTask has already logged a `failure`.
    logger: new Logger(
      () => (level, message, details) =>
        level === 'error' && !details?.failure
          ? logger.error(message)
          : logger.debug(message),
    ),
  };
}

/** A runner caches the result of its first query, so it never recovers from a failure of that one. */
function stopIfFirstPollFails({ events }, stopRunner) {
  const keepRunner = () => events.off('worker:getJob:error', stopRunner);
  events.once('worker:getJob:error', stopRunner);
  events.once('worker:getJob:empty', keepRunner);
  events.once('job:start', keepRunner);
}

export function migrateJobTables(dependencies) {
  return runMigrations(buildRunnerOptions(dependencies));
}

/** Runs jobs and schedules until `stop`, which waits for the running jobs. */
export async function startWorker(dependencies) {
  const { logger } = dependencies;
  const runningJobIds = new Set();
  const stopController = new AbortController();
  const { signal } = stopController;
  const startRunner = () =>
    run({
      ...buildRunnerOptions(dependencies, runningJobIds),
      concurrency: 4,
      parsedCronItems: parseCronItems(
        schedules.map(schedule => ({ options: CRON_OPTIONS, ...schedule })),
      ),
    });
  const logFailure = error => logger.error({ error }, 'The job runner failed');

  async function waitForExit(runner) {
    const stopRunner = () => runner.stop().catch(logFailure);
    if (signal.aborted) {
      stopRunner();
    }
    stopIfFirstPollFails(runner, stopRunner);
    signal.addEventListener('abort', stopRunner);
    await runner.promise.catch(logFailure);
    signal.removeEventListener('abort', stopRunner);
  }

  // A runner also exits by itself when it cannot store a job's result for several minutes.
  async function superviseRunner(firstRunner) {
    await waitForExit(firstRunner);
    while (await delay(RESTART_DELAY_MS, true, { signal }).catch(() => false)) {
      await startRunner().then(waitForExit, logFailure);
    }
  }

  const supervision = superviseRunner(await startRunner());
  const leaseRenewal = startLeaseRenewal(dependencies, runningJobIds);
  return {
    async stop() {
      stopController.abort();
      await supervision;
      await leaseRenewal.stop();
    },
  };
}

/** Runs every job that is due, then resolves. */
export function runDueJobs(dependencies) {
  return runOnce(buildRunnerOptions(dependencies));
}
