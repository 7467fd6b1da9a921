import { CASE_RESULTS } from '@marsa/domain/caseResults';
import { readBody } from './actors.js';

/** Case operations over HTTP, shared by the seed and the tests. Every actor is scoped to the case's company. */

const STAGE_PATHS = {
  submitted: [],
  in_review: ['in_review'],
  awaiting_documents: ['in_review', 'awaiting_documents'],
  with_authority: ['in_review', 'with_authority'],
  approved: ['in_review', 'with_authority', 'approved'],
};

export const changeStage = (actor, serviceCase, stage, fields) =>
  actor.post(`/cases/${serviceCase.id}/stage`, { stage, ...fields });

/** Takes a submitted case to the open stage `targetStage`. */
export async function advanceCase(advisor, serviceCase, targetStage) {
  for (const stage of STAGE_PATHS[targetStage]) {
    await readBody(changeStage(advisor, serviceCase, stage));
  }
}

export const uploadDocument = (
  owner,
  document,
  buffer,
  fileName = 'document.pdf',
) =>
  owner.post(`/documents/${document.id}/file`).attach('file', buffer, fileName);

export const reviewDocument = (advisor, document, status, note) =>
  advisor.post(`/documents/${document.id}/review`, { status, note });

export const addCaseFile = (actor, serviceCase, buffer, kind = 'other') =>
  actor
    .post(`/cases/${serviceCase.id}/files`)
    .field({ kind })
    .attach('file', buffer, `${kind.replaceAll('_', '-')}.pdf`);

/** Takes a submitted case to "completed", with `buffer` as its result file. */
export async function completeCase(advisor, serviceCase, result, buffer) {
  await advanceCase(advisor, serviceCase, 'approved');
  const { fileKind } = CASE_RESULTS[serviceCase.type];
  if (fileKind) {
    await readBody(addCaseFile(advisor, serviceCase, buffer, fileKind));
  }
  return changeStage(advisor, serviceCase, 'completed', { result });
}
