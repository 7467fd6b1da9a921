/** @typedef {import('./schema').components['schemas']['Appointment']} Appointment */
/** @typedef {import('./schema').components['schemas']['Slot']} Slot */
/** @typedef {import('./schema').components['schemas']['AdvisorSlot']} AdvisorSlot */

const APPOINTMENT_ROUTE = '/companies/{companyId}/cases/{caseId}/appointment';
const ADVISOR_SLOTS_ROUTE = '/advisor/slots';

/** @returns {Promise<{ appointment: Appointment | null }>} */
export const getAppointment = (client, companyId, caseId) =>
  client.get(APPOINTMENT_ROUTE, { path: { companyId, caseId } });

/** @returns {Promise<{ appointment: Appointment }>} */
export const bookAppointment = (client, companyId, { caseId, slotId }) =>
  client.put(APPOINTMENT_ROUTE, {
    path: { companyId, caseId },
    body: { slotId },
  });

export const cancelAppointment = (client, companyId, caseId) =>
  client.delete(APPOINTMENT_ROUTE, { path: { companyId, caseId } });

/** @returns {Promise<{ items: Slot[] }>} */
export const listOpenSlots = (client, companyId, caseId) =>
  client.get('/companies/{companyId}/cases/{caseId}/slots', {
    path: { companyId, caseId },
  });

/** @returns {Promise<{ items: AdvisorSlot[] }>} */
export const listAdvisorSlots = client => client.get(ADVISOR_SLOTS_ROUTE);

/** @returns {Promise<{ publishedCount: number, skippedCount: number }>} */
export const publishSlots = (client, body) =>
  client.post(ADVISOR_SLOTS_ROUTE, { body });

export const withdrawDaySlots = (client, date) =>
  client.delete(ADVISOR_SLOTS_ROUTE, { query: { date } });

export const withdrawSlot = (client, slotId) =>
  client.delete('/advisor/slots/{slotId}', { path: { slotId } });
