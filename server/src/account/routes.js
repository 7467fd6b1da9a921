import { accountClosureSchema } from '@marsa/domain/auth';
import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { requireValidInput } from '../http/contract.js';
import { closeAccount } from './service.js';

export function createAccountClosureRouter(dependencies) {
  const router = Router();

  router.post('/me/close', requireClient, async (request, response) => {
    requireValidInput(accountClosureSchema, request.body, {
      accountEmail: request.user.email,
    });
    await closeAccount(dependencies, request.user);
    response.status(204).end();
  });

  return router;
}
