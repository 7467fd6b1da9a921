import { customerResource } from './resources/customers';
import { invoiceResource } from './resources/invoices';
import { transactionResource } from './resources/transactions';

/**
 * Each resource has `create`, `update` and `delete` requests, `matchesFilter(record, filter)`
 * and `compare(left, right)`, which place a pending record in a cached list.
 */
export const RESOURCES = {
  customers: customerResource,
  invoices: invoiceResource,
  transactions: transactionResource,
};

export async function sendEntry(
  apiClient,
  { resource, operation, companyId, record },
) {
  return RESOURCES[resource][operation](apiClient, companyId, record);
}
