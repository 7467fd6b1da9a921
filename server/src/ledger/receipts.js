import { randomUUID } from 'node:crypto';
import { runWithCompanyLock } from '../companies/lock.js';
import { storeUpload } from '../files/uploads.js';
import { requireFound } from '../http/errors.js';
import { findTransaction, updateReceipt } from './queries.js';
import { requireManualTransaction } from './service.js';

async function replaceReceipt({ pool }, companyId, transactionId, changes) {
  return runWithCompanyLock(pool, companyId, async client => {
    const { attachmentKey } = requireManualTransaction(
      await findTransaction(client, companyId, transactionId),
    );
    return {
      replacedKey: attachmentKey,
      transaction: await updateReceipt(client, transactionId, changes),
    };
  });
}

async function deleteStoredFile({ fileStore, logger }, fileKey) {
  if (fileKey) {
    await fileStore
      .delete(fileKey)
      .catch(error =>
        logger.warn({ error, fileKey }, 'Deleting a receipt file failed'),
      );
  }
}

/** Stores the uploaded file as the transaction's one receipt. */
export async function attachReceipt(dependencies, request) {
  const { company, params, body } = request;
  requireManualTransaction(
    await findTransaction(dependencies.pool, company.id, params.transactionId),
  );
  const { fileKey, ...file } = await storeUpload(dependencies, request);
  const changes = {
    attachmentKey: fileKey,
    receipt: { id: body.id ?? randomUUID(), ...file },
  };
  try {
    const { replacedKey, transaction } = await replaceReceipt(
      dependencies,
      company.id,
      params.transactionId,
      changes,
    );
    await deleteStoredFile(dependencies, replacedKey);
    return transaction;
  } catch (error) {
    // After any other error the commit may have succeeded, so the file must stay.
    if (error.status === 404) {
      await deleteStoredFile(dependencies, fileKey);
    }
    throw error;
  }
}

export async function removeReceipt(dependencies, companyId, transactionId) {
  const { replacedKey, transaction } = await replaceReceipt(
    dependencies,
    companyId,
    transactionId,
    { attachmentKey: null, receipt: null },
  );
  await deleteStoredFile(dependencies, replacedKey);
  return transaction;
}

export async function getReceiptFile({ pool }, companyId, transactionId) {
  const transaction = await findTransaction(pool, companyId, transactionId);
  return {
    ...requireFound(transaction?.receipt, 'receipt'),
    fileKey: transaction.attachmentKey,
  };
}
