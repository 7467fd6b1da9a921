import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './errors.js';

/** Returns `consume(key)`, which throws a 429 after `maxCount` calls per window on any instance. */
export function createRateLimit(pool, { name, maxCount, windowMinutes }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowMinutes * 60,
  });
  return async key => {
    try {
      // Hashed so that the table holds no e-mail or IP address.
      await limiter.consume(createHash('sha256').update(key).digest('hex'));
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? createRateLimitError(
            'rate_limited',
            `Limit "${name}" allows ${maxCount} requests per ${windowMinutes} minutes`,
          )
        : error;
    }
  };
}
