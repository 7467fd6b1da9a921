import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from '../../api/customers';
import { containsText } from '../../utils/text';

export const customerResource = {
  create: createCustomer,
  update: updateCustomer,
  delete: deleteCustomer,
  matchesFilter: (customer, { search }) =>
    containsText([customer.name, customer.email], search),
  compare: (left, right) => left.name.localeCompare(right.name),
};
