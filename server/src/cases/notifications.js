import { notifyUser } from '../notifications/service.js';

/** Notifies the owner of what the advisor did, and the advisor of what the owner did. */
export async function notifyOtherParty(
  { client, company, serviceCase, user, currentTime },
  type,
  { shouldEmail = false } = {},
) {
  const userId =
    user.id === company.ownerId ? company.advisorId : company.ownerId;
  await notifyUser(client, {
    userId,
    companyId: company.id,
    type,
    params: { caseNumber: serviceCase.number, caseType: serviceCase.type },
    subject: { type: 'case', id: serviceCase.id },
    shouldEmail,
    createdAt: currentTime,
  });
}
