import { cleanEnv, EnvMissingError, makeValidator } from 'envalid';

const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

/** `expectation` completes "<variable> must be …". No message quotes a value, which can hold a password. */
function createValidator(expectation, isValid, parse = String) {
  return makeValidator(value => {
    if (!isValid(value)) {
      throw new Error(`must be ${expectation}`);
    }
    return parse(value);
  });
}

const createUrlValidator = (...schemes) =>
  createValidator(
    `a URL that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`,
    value =>
      URL.canParse(value) &&
      schemes.some(scheme => value.startsWith(`${scheme}://`)),
  );

const createIntegerValidator = (min, max) =>
  createValidator(
    `an integer from ${min} to ${max}`,
    value => /^\d+$/.test(value) && value >= min && value <= max,
    Number,
  );

const VARIABLES = {
  DATABASE_URL: createUrlValidator('postgres', 'postgresql')(),
  SMTP_URL: createUrlValidator('smtp', 'smtps')(),
  MAIL_FROM: createValidator('an e-mail address without a name', value =>
    /^[^\s@<>]+@[^\s@<>]+$/.test(value),
  )(),
  PUBLIC_URL: createUrlValidator('http', 'https')(),
  AUTH_SECRET: createValidator(
    `at least ${MIN_SECRET_LENGTH} characters`,
    value => value.length >= MIN_SECRET_LENGTH,
  )(),
  FILE_DIRECTORY: createValidator('a directory path', Boolean)(),
  PORT: createIntegerValidator(0, 65535)({ default: 4000 }),
  TRUSTED_PROXY_COUNT: createIntegerValidator(0, 10)({ default: 0 }),
  JOB_LEASE_SECONDS: createIntegerValidator(1, 3600)({ default: 60 }),
  LOG_LEVEL: createValidator(`one of ${LOG_LEVELS.join(', ')}`, value =>
    LOG_LEVELS.includes(value),
  )({ default: 'info' }),
};

function throwConfigError({ errors }) {
  const problems = Object.entries(errors).map(
    ([name, error]) =>
      `${name} ${error instanceof EnvMissingError ? 'is missing' : error.message}`,
  );
  if (problems.length > 0) {
    throw new Error(`Invalid configuration: ${problems.join('; ')}.`);
  }
}

/** Validates the environment. Throws one error that names every missing or invalid variable. */
export function readConfig(environment) {
  const env = cleanEnv(environment, VARIABLES, { reporter: throwConfigError });
  return {
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    authSecret: env.AUTH_SECRET,
    fileDirectory: env.FILE_DIRECTORY,
    port: env.PORT,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    jobLeaseSeconds: env.JOB_LEASE_SECONDS,
    logLevel: env.LOG_LEVEL,
  };
}
