import { randomUUID } from 'node:crypto';
import { customerSchema } from '@marsa/domain/customers';
import { runWithCompanyLock } from '../companies/lock.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError, requireFound } from '../http/errors.js';
import { requireCurrentVersion, shouldApplyEdit } from '../http/versioning.js';
import {
  findCustomer,
  hasInvoices,
  insertCustomer,
  updateCustomer,
} from './queries.js';

export function createCustomer(
  { pool },
  companyId,
  { id = randomUUID(), ...input },
) {
  const values = requireValidInput(customerSchema, input);
  return runWithCompanyLock(pool, companyId, async client => {
    const existingCustomer = await findCustomer(client, companyId, id, {
      includeDeleted: true,
    });
    return (
      existingCustomer ?? insertCustomer(client, { id, companyId, ...values })
    );
  });
}

export function editCustomer({ pool }, companyId, customerId, input) {
  return runWithCompanyLock(pool, companyId, async client => {
    const customer = requireFound(
      await findCustomer(client, companyId, customerId),
      'customer',
    );
    const values = requireValidInput(customerSchema, input);
    return shouldApplyEdit(customer, input.version, values)
      ? updateCustomer(client, customerId, values)
      : customer;
  });
}

export function deleteCustomer({ pool }, companyId, customerId, version) {
  return runWithCompanyLock(pool, companyId, async client => {
    const customer = await findCustomer(client, companyId, customerId);
    if (!customer) {
      requireFound(
        await findCustomer(client, companyId, customerId, {
          includeDeleted: true,
        }),
        'customer',
      );
      return;
    }
    requireCurrentVersion(customer, version);
    if (await hasInvoices(client, customerId)) {
      throw createRuleError(
        'customer_has_invoices',
        `Customer ${customerId} is referenced by invoices`,
      );
    }
    await updateCustomer(client, customerId, { isDeleted: true });
  });
}
