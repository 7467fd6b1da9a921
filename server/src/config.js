import { cleanEnv, makeValidator, num, port, str, url } from 'envalid';

const MIN_SECRET_LENGTH = 32;

const secret = makeValidator(value => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(
      `Expected at least ${MIN_SECRET_LENGTH} characters, received ${value.length}`,
    );
  }
  return value;
});

/** Validates the environment. Names every missing or invalid variable and exits. */
export function readConfig(environment) {
  const env = cleanEnv(environment, {
    DATABASE_URL: url({
      desc: 'PostgreSQL address',
      example: 'postgres://marsa@localhost/marsa',
    }),
    SMTP_URL: url({
      desc: 'SMTP address',
      example: 'smtps://user:password@smtp.example.com',
    }),
    MAIL_FROM: str({
      desc: 'Sender address of all e-mail',
      example: 'hello@example.com',
    }),
    PUBLIC_URL: url({
      desc: 'Public address of this server, used in pay links',
    }),
    AUTH_SECRET: secret({ desc: 'Key of the sign-in code hashes' }),
    FILE_DIRECTORY: str({ desc: 'Directory of uploaded files' }),
    PORT: port({ default: 4000 }),
    TRUSTED_PROXY_COUNT: num({ default: 0 }),
    LOG_LEVEL: str({
      default: 'info',
      choices: ['debug', 'info', 'warn', 'error', 'silent'],
    }),
  });
  return {
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    authSecret: env.AUTH_SECRET,
    fileDirectory: env.FILE_DIRECTORY,
    port: env.PORT,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    logLevel: env.LOG_LEVEL,
  };
}
