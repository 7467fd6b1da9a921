import { Router } from 'express';
import { requireAdvisor, requireClient } from '../auth/guards.js';
import { sendStoredFile, storeUpload } from '../files/uploads.js';
import { requireFound } from '../http/errors.js';
import { deleteUnreferencedFile, requireDocument } from './change.js';
import {
  requestDocument,
  reviewDocument,
  withdrawDocument,
} from './checklist.js';
import { addCaseFile, reuseDocumentFile, uploadDocumentFile } from './files.js';
import { listCompanyFiles } from './queries.js';

const CASE_PATH = '/companies/:companyId/cases/:caseId';
const LIST_PATH = '/companies/:companyId/documents';
const ITEM_PATH = `${LIST_PATH}/:documentId`;

const getTarget = ({ params, user }) => ({ ...params, user });

export function createDocumentsRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  /** Stores the request's file, and deletes it again unless `callback(file)` has attached it to a document. */
  async function runWithUpload(request, callback) {
    const file = await storeUpload(dependencies, request);
    try {
      return await callback(file);
    } finally {
      await deleteUnreferencedFile(dependencies, file.fileKey);
    }
  }

  router.post(
    `${CASE_PATH}/documents`,
    requireAdvisor,
    async (request, response) => {
      response
        .status(201)
        .json(
          await requestDocument(dependencies, getTarget(request), request.body),
        );
    },
  );

  router.post(`${CASE_PATH}/files`, async (request, response) => {
    const { id, kind } = request.body;
    response
      .status(201)
      .json(
        await runWithUpload(request, file =>
          addCaseFile(dependencies, getTarget(request), { id, kind, file }),
        ),
      );
  });

  router.get(LIST_PATH, async (request, response) => {
    response.json(
      await listCompanyFiles(pool, request.company.id, request.query),
    );
  });

  router.delete(ITEM_PATH, requireAdvisor, async (request, response) => {
    response.json(await withdrawDocument(dependencies, getTarget(request)));
  });

  router.get(`${ITEM_PATH}/file`, async (request, response) => {
    const document = await requireDocument(
      pool,
      request.company.id,
      request.params.documentId,
    );
    requireFound(document.fileKey, 'file');
    await sendStoredFile(dependencies, response, document);
  });

  router.post(`${ITEM_PATH}/file`, requireClient, async (request, response) => {
    response.json(
      await runWithUpload(request, file =>
        uploadDocumentFile(dependencies, getTarget(request), file),
      ),
    );
  });

  router.post(
    `${ITEM_PATH}/reuse`,
    requireClient,
    async (request, response) => {
      response.json(
        await reuseDocumentFile(
          dependencies,
          getTarget(request),
          request.body.sourceDocumentId,
        ),
      );
    },
  );

  router.post(
    `${ITEM_PATH}/review`,
    requireAdvisor,
    async (request, response) => {
      response.json(
        await reviewDocument(dependencies, getTarget(request), request.body),
      );
    },
  );

  return router;
}
