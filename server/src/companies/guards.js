import { requireFound } from '../http/errors.js';
import { isUuidKey } from '../http/pagination.js';
import { findAccessibleCompany } from './queries.js';

/** Sets `request.company`. Anyone but its owner and its assigned advisor gets a 404. */
export function createCompanyGuard({ pool }) {
  return async (request, _response, next) => {
    const { companyId } = request.params;
    const company =
      isUuidKey(companyId) &&
      (await findAccessibleCompany(pool, request.user.id, companyId));
    request.company = requireFound(company, 'company');
    next();
  };
}
