import { randomUUID } from 'node:crypto';
import { calculateInvoiceTotals, invoiceSchema } from '@marsa/domain/invoices';
import { runWithCompanyLock } from '../companies/lock.js';
import { findCustomer } from '../customers/queries.js';
import { requireValidInput } from '../http/contract.js';
import {
  createRuleError,
  createValidationError,
  requireFound,
} from '../http/errors.js';
import { requireCurrentVersion, shouldApplyEdit } from '../http/versioning.js';
import {
  deleteInvoiceLines,
  findInvoice,
  insertInvoice,
  insertInvoiceLines,
  updateInvoice,
} from './queries.js';

function requireDraft(invoice) {
  if (invoice.settlementStatus !== 'draft') {
    throw createRuleError(
      'invoice_not_draft',
      `Invoice ${invoice.id} has been sent and cannot change`,
    );
  }
}

/** Checks the customer and returns the draft's columns with its computed lines. */
async function buildDraft(client, companyId, values) {
  if (!(await findCustomer(client, companyId, values.customerId))) {
    throw createValidationError({ customerId: 'customer_not_found' });
  }
  const { lines, ...columns } = {
    ...values,
    ...calculateInvoiceTotals(values.lines),
  };
  return { lines, columns: { ...columns, balance: columns.total } };
}

export function createDraft(
  { pool },
  companyId,
  { id = randomUUID(), ...input },
) {
  const values = requireValidInput(invoiceSchema, input);
  return runWithCompanyLock(pool, companyId, async client => {
    const existingInvoice = await findInvoice(client, companyId, id, {
      includeDeleted: true,
    });
    if (existingInvoice) {
      return existingInvoice;
    }
    const { lines, columns } = await buildDraft(client, companyId, values);
    await insertInvoice(client, { id, companyId, ...columns });
    await insertInvoiceLines(client, id, lines);
    return findInvoice(client, companyId, id);
  });
}

export function editDraft({ pool }, companyId, invoiceId, input) {
  return runWithCompanyLock(pool, companyId, async client => {
    const invoice = requireFound(
      await findInvoice(client, companyId, invoiceId),
      'invoice',
    );
    const values = requireValidInput(invoiceSchema, input);
    const storedValues = invoiceSchema.cast(invoice, { stripUnknown: true });
    if (
      !shouldApplyEdit(
        { ...storedValues, version: invoice.version },
        input.version,
        values,
      )
    ) {
      return invoice;
    }
    requireDraft(invoice);
    const { lines, columns } = await buildDraft(client, companyId, values);
    await updateInvoice(client, invoiceId, columns);
    await deleteInvoiceLines(client, invoiceId);
    await insertInvoiceLines(client, invoiceId, lines);
    return findInvoice(client, companyId, invoiceId);
  });
}

export function deleteDraft({ pool }, companyId, invoiceId, version) {
  return runWithCompanyLock(pool, companyId, async client => {
    const invoice = await findInvoice(client, companyId, invoiceId);
    if (!invoice) {
      requireFound(
        await findInvoice(client, companyId, invoiceId, {
          includeDeleted: true,
        }),
        'invoice',
      );
      return;
    }
    requireDraft(invoice);
    requireCurrentVersion(invoice, version);
    await updateInvoice(client, invoiceId, { isDeleted: true });
  });
}
