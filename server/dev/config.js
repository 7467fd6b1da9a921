import { fileURLToPath } from 'node:url';
import { readConfig } from '../src/config.js';
import { DEV_DATABASE_URL } from './database.js';

/** The production configuration with local defaults. `environment` overrides them. */
export function readDevConfig(environment) {
  return readConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@marsa.example',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    AUTH_SECRET: 'development-only-secret-of-32-characters',
    FILE_DIRECTORY: fileURLToPath(new URL('../.files', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
