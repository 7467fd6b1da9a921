import {
  createForbiddenError,
  createUnauthenticatedError,
} from '../http/errors.js';
import { findUserByToken } from './sessions.js';

/** Sets `request.user` and `request.sessionToken`, or responds 401. */
export function createSessionGuard(dependencies) {
  return async (request, _response, next) => {
    request.sessionToken = request
      .get('Authorization')
      ?.match(/^Bearer (\S+)$/i)?.[1];
    request.user =
      request.sessionToken &&
      (await findUserByToken(dependencies, request.sessionToken));
    next(request.user ? undefined : createUnauthenticatedError());
  };
}

function createRoleGuard(role) {
  return (request, _response, next) =>
    next(request.user.role === role ? undefined : createForbiddenError(role));
}

/** Under a company, the only client who passes the company guard is its owner. */
export const requireClient = createRoleGuard('client');

/** Under a company, the only advisor who passes the company guard is its assigned one. */
export const requireAdvisor = createRoleGuard('advisor');
