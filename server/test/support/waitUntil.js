import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 25;

/** Polls `checkCondition` and returns its first truthy result. */
export async function waitUntil(checkCondition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await checkCondition();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Still false after ${TIMEOUT_MS} ms: ${checkCondition}`);
}
