import { randomUUID } from 'node:crypto';
import { OUTPUT_KINDS } from '@marsa/domain/caseResults';
import { isDocumentMissing } from '@marsa/domain/cases';
import { MAX_FILES_PER_CASE } from '@marsa/domain/uploads';
import { changeCase, requireOpenCase } from '../cases/detail.js';
import { notifyOtherParty } from '../cases/notifications.js';
import { createRuleError, createValidationError } from '../http/errors.js';
import { changeDocument } from './change.js';
import {
  findDocument,
  insertDocument,
  listCaseDocuments,
  updateDocument,
} from './queries.js';

function requireFileCapacity(documents) {
  const fileCount = documents.filter(
    ({ isOutput, fileName }) => !isOutput && fileName,
  ).length;
  if (fileCount >= MAX_FILES_PER_CASE) {
    throw createRuleError(
      'too_many_files',
      `The case has ${fileCount} client files; the limit is ${MAX_FILES_PER_CASE}`,
    );
  }
}

async function setDocumentFile(
  context,
  { fileKey, fileName, mime, sizeBytes },
) {
  const { client, serviceCase, document, currentTime } = context;
  if (document.isOutput || document.status === 'accepted') {
    throw createRuleError(
      'document_locked',
      'An accepted document or an output file cannot be replaced',
    );
  }
  if (!document.fileKey) {
    requireFileCapacity(await listCaseDocuments(client, serviceCase.id));
  }
  await updateDocument(client, document.id, {
    fileKey,
    fileName,
    mime,
    sizeBytes,
    status: 'uploaded',
    note: null,
    uploadedAt: currentTime,
  });
  if (isDocumentMissing(document) && serviceCase.missingDocumentCount === 1) {
    await notifyOtherParty(context, 'documents_uploaded', {
      shouldEmail: true,
    });
  }
}

/** Sets or replaces the file of a checklist item. `file` is the result of storeUpload. */
export function uploadDocumentFile(dependencies, target, file) {
  return changeDocument(dependencies, target, context =>
    setDocumentFile(context, file),
  );
}

/** Gives a checklist item the file of an accepted document. The advisor reviews it again, since it may be out of date. */
export function reuseDocumentFile(dependencies, target, sourceDocumentId) {
  return changeDocument(dependencies, target, async context => {
    const source = await findDocument(
      context.client,
      target.companyId,
      sourceDocumentId,
    );
    if (source?.status !== 'accepted') {
      throw createRuleError(
        'document_not_reusable',
        `sourceDocumentId "${sourceDocumentId}" is not an accepted document of this company`,
      );
    }
    await setDocumentFile(context, source);
  });
}

/** Adds a file outside the checklist: the advisor's output, or an extra file of the client. */
export function addCaseFile(
  dependencies,
  target,
  { id = randomUUID(), kind = 'other', file },
) {
  return changeCase(dependencies, target, async context => {
    const { client, company, serviceCase, user, currentTime } = context;
    if (await findDocument(client, company.id, id)) {
      return;
    }
    const isOutput = user.role === 'advisor';
    if (!(isOutput ? OUTPUT_KINDS : ['other']).includes(kind)) {
      throw createValidationError({ kind: 'invalid' });
    }
    // An authority can issue further papers after the completion.
    if (!(isOutput && serviceCase.stage === 'completed')) {
      requireOpenCase(serviceCase);
    }
    if (!isOutput) {
      requireFileCapacity(await listCaseDocuments(client, serviceCase.id));
    }
    await insertDocument(client, {
      ...file,
      id,
      companyId: company.id,
      caseId: serviceCase.id,
      kind,
      isOutput,
      status: isOutput ? 'accepted' : 'uploaded',
      uploadedAt: currentTime,
    });
    await notifyOtherParty(context, 'case_file_added');
  });
}
