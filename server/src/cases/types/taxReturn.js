import { createValidationError } from '../../http/errors.js';
import {
  completeFiling,
  reopenPeriod,
  requestFiling,
} from '../../tax/filing.js';
import { loadWriteScope } from '../../tax/periods.js';

/** The case's `formData` is `{ taxPeriodId, snapshot }`. */
export const taxReturnHandler = {
  async prepareCase({
    client,
    company,
    currentDate,
    caseId,
    type,
    formData: { taxPeriodId, checksum },
  }) {
    const scope = await loadWriteScope(
      client,
      company,
      taxPeriodId,
      currentDate,
    );
    const { id, taxType, dueDate } = scope.period;
    if (type !== `${taxType}_return`) {
      throw createValidationError({ taxPeriodId: 'invalid' });
    }
    const snapshot = await requestFiling(scope, { caseId, checksum });
    return {
      subjectKey: `${type}:${id}`,
      dueDate,
      formData: { taxPeriodId: id, snapshot },
    };
  },

  async onComplete({ client, serviceCase }, { filingReference }) {
    await completeFiling(
      client,
      serviceCase.formData.taxPeriodId,
      filingReference,
    );
  },

  async onAbort({ client, serviceCase }) {
    await reopenPeriod(client, serviceCase.formData.taxPeriodId);
  },
};
