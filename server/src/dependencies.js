import { createClock } from './adapters/clock.js';
import { createLogger } from './adapters/logger.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createPool } from './database/pool.js';
import { createDiskFileStore } from './files/diskFileStore.js';

/**
 * Builds what routes and jobs receive. `paymentGateway` is null until a vendor's adapter is passed
 * in `overrides`; see adapters/paymentGateway.js.
 */
export function createDependencies(config, overrides = {}) {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  return {
    config,
    logger,
    clock: createClock(),
    pool: createPool(config.databaseUrl, logger),
    mailer: createSmtpMailer(config),
    fileStore: createDiskFileStore(config.fileDirectory),
    paymentGateway: null,
    ...overrides,
  };
}
