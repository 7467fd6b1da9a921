import { randomUUID } from 'node:crypto';
import {
  documentRequestSchema,
  documentReviewSchema,
} from '@marsa/domain/cases';
import { changeCase, requireOpenCase } from '../cases/detail.js';
import { notifyOtherParty } from '../cases/notifications.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError } from '../http/errors.js';
import { changeDocument } from './change.js';
import {
  deleteDocument,
  findDocument,
  insertDocument,
  updateDocument,
} from './queries.js';

const NO_FILE = {
  fileKey: null,
  fileName: null,
  mime: null,
  sizeBytes: null,
  uploadedAt: null,
};

/** Adds a checklist item. A repeated `id` adds no second one. */
export function requestDocument(
  dependencies,
  target,
  { id = randomUUID(), ...input },
) {
  return changeCase(dependencies, target, async context => {
    const { client, company, serviceCase } = context;
    const values = requireValidInput(documentRequestSchema, input);
    requireOpenCase(serviceCase);
    if (!(await findDocument(client, company.id, id))) {
      await insertDocument(client, {
        id,
        companyId: company.id,
        caseId: serviceCase.id,
        ...values,
      });
      await notifyOtherParty(context, 'document_requested', {
        shouldEmail: true,
      });
    }
  });
}

/**
 * Accepts or rejects a document's file, or requests the document again. `input.uploadedAt`
 * identifies the file that the advisor saw, so that a replacement is never accepted unseen.
 */
export function reviewDocument(dependencies, target, input) {
  return changeDocument(dependencies, target, async context => {
    const { client, document } = context;
    const { status, note } = requireValidInput(documentReviewSchema, input);
    if (document.isOutput || (status !== 'requested' && !document.fileKey)) {
      throw createRuleError(
        'document_not_reviewable',
        `Status "${status}" requires a file from the client`,
      );
    }
    if (
      input.uploadedAt &&
      input.uploadedAt !== document.uploadedAt?.toISOString()
    ) {
      throw createRuleError(
        'document_replaced',
        `The file uploaded at ${input.uploadedAt} has been replaced`,
      );
    }
    await updateDocument(client, document.id, {
      status,
      note,
      ...(status === 'requested' && NO_FILE),
    });
    if (status !== 'accepted') {
      await notifyOtherParty(context, `document_${status}`, {
        shouldEmail: true,
      });
    }
  });
}

/** Removes a checklist item or an output file. */
export function withdrawDocument(dependencies, target) {
  return changeDocument(dependencies, target, ({ client, document }) =>
    deleteDocument(client, document.id),
  );
}
