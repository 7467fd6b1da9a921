import {
  codeRequestSchema,
  codeVerificationSchema,
  profileSchema,
} from '@marsa/domain/auth';
import { Router } from 'express';
import { requireValidInput } from '../http/contract.js';
import { createRateLimit } from '../http/rateLimit.js';
import { publishLiveEvent } from '../live/events.js';
import { updateProfile } from './queries.js';
import { sendSignInCode, verifySignInCode } from './service.js';
import { revokeSession } from './sessions.js';

export function createSignInRouter(dependencies, validateContract) {
  const { pool } = dependencies;
  const consumeEmailLimit = createRateLimit(pool, {
    name: 'codes_per_email',
    maxCount: 5,
    windowMinutes: 15,
  });
  const consumeIpLimit = createRateLimit(pool, {
    name: 'sign_ins_per_ip',
    maxCount: 1000,
    windowMinutes: 15,
  });
  const router = Router();

  router.post('/auth/code', validateContract, async (request, response) => {
    const input = requireValidInput(codeRequestSchema, request.body);
    await consumeIpLimit(request.ip);
    await consumeEmailLimit(input.email);
    await sendSignInCode(dependencies, input);
    response.status(204).end();
  });

  router.post('/auth/verify', validateContract, async (request, response) => {
    const input = requireValidInput(codeVerificationSchema, request.body);
    await consumeIpLimit(request.ip);
    response.json(await verifySignInCode(dependencies, input));
  });

  return router;
}

export function createAccountRouter(dependencies) {
  const router = Router();

  router.post('/auth/sign-out', async (request, response) => {
    await revokeSession(dependencies, request.sessionToken);
    await publishLiveEvent(dependencies.pool, [request.user.id], {
      type: 'signOut',
    });
    response.status(204).end();
  });

  router.get('/me', (request, response) => {
    response.json(request.user);
  });

  router.patch('/me', async (request, response) => {
    const profile = requireValidInput(profileSchema, request.body);
    response.json(
      await updateProfile(dependencies.pool, request.user.id, profile),
    );
  });

  return router;
}
