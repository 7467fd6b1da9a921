import {
  createCustomer,
  createDraft,
} from '../../server/test/support/invoices.js';

/** Opens the app on a company with one draft for Falcon Events, then cuts it off from the API. */
export async function openOfflineWithDraft(phone, backend) {
  const owner = await backend.createOwner();
  const customer = await createCustomer(owner);
  const { currentDate } = backend;
  const draft = await createDraft(owner, {
    customerId: customer.id,
    issueDate: currentDate,
    dueDate: currentDate,
  });
  await phone.open(owner);
  await phone.waitUntilStored('Brand workshop');
  await phone.waitUntilStored('"customers","list"');
  await phone.waitUntilStored('"unpaidTotals"');
  await phone.blockApi();
  await phone.restart();
  return { owner, customer, draft };
}
