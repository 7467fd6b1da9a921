import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@marsa/domain/auth';
import { runInTransaction } from '../database/pool.js';
import { renderEmail } from '../email/render.js';
import { createRuleError, createUnavailableError } from '../http/errors.js';
import { getTranslator } from '../i18n/index.js';
import {
  countSignInAttempt,
  deleteSignInCode,
  saveSignInCode,
  upsertUser,
} from './queries.js';
import { createSession } from './sessions.js';

const MAX_CODE_ATTEMPTS = 5;

const hashCode = (secret, email, code) =>
  createHmac('sha256', secret).update(`${email}:${code}`).digest();

const createExpiredCodeError = () =>
  createRuleError(
    'code_expired',
    'No unexpired sign-in code exists for this email',
    'code',
  );

function buildSignInEmail(email, code, language) {
  const t = getTranslator(language);
  return {
    to: email,
    subject: t('signInEmail.subject'),
    ...renderEmail({
      language,
      heading: t('signInEmail.heading'),
      paragraphs: [
        t('signInEmail.body', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
      ],
      highlight: code,
      note: t('signInEmail.note'),
    }),
  };
}

/** Sends the e-mail directly, not through the job queue, because a job row would store the code. */
export async function sendSignInCode(
  { pool, mailer, clock, config },
  { email, language },
) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const expiresAt = new Date(
    clock.getCurrentTime().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000,
  );
  await saveSignInCode(pool, {
    email,
    codeHash: hashCode(config.authSecret, email, code),
    expiresAt,
  });
  try {
    await mailer.sendMail(buildSignInEmail(email, code, language ?? 'en'));
  } catch (error) {
    throw createUnavailableError(
      'email_unavailable',
      'The SMTP server did not accept the sign-in e-mail',
      error,
    );
  }
}

/** Exchanges a code for a session, and creates the user on first sign-in. */
export async function verifySignInCode(
  { pool, clock, config },
  { email, code, language },
) {
  const currentTime = clock.getCurrentTime();
  // Outside the transaction below, so that the attempt is counted although the request fails.
  const storedCode = await countSignInAttempt(pool, email, currentTime);
  if (!storedCode) {
    throw createExpiredCodeError();
  }
  if (storedCode.attemptCount > MAX_CODE_ATTEMPTS) {
    throw createRuleError(
      'code_attempts_exceeded',
      `The code allows ${MAX_CODE_ATTEMPTS} attempts`,
      'code',
    );
  }
  if (
    !timingSafeEqual(
      storedCode.codeHash,
      hashCode(config.authSecret, email, code),
    )
  ) {
    throw createRuleError('code_incorrect', 'The code does not match', 'code');
  }
  return runInTransaction(pool, async client => {
    if (!(await deleteSignInCode(client, email, storedCode.codeHash))) {
      throw createExpiredCodeError();
    }
    const user = await upsertUser(client, {
      email,
      language: language ?? 'en',
      createdAt: currentTime,
    });
    return { token: await createSession(client, user.id, currentTime), user };
  });
}
