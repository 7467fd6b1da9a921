import { createRuleError } from '../http/errors.js';
import { confirmUpdatedFigures } from '../tax/filing.js';
import { loadWriteScope } from '../tax/periods.js';
import { changeCase, requireOpenCase } from './detail.js';
import { notifyOtherParty } from './notifications.js';
import { updateCase } from './queries.js';

/** Replaces a return case's snapshot with the current figures, which `checksum` must identify. */
export function updateFilingSnapshot(dependencies, target, { checksum }) {
  return changeCase(dependencies, target, async context => {
    const { client, company, serviceCase, currentDate } = context;
    const { taxPeriodId, snapshot: previousSnapshot } = serviceCase.formData;
    requireOpenCase(serviceCase);
    if (!taxPeriodId) {
      throw createRuleError(
        'tax_figures_final',
        `Case type "${serviceCase.type}" has no filing snapshot`,
      );
    }
    const snapshot = await confirmUpdatedFigures(
      await loadWriteScope(client, company, taxPeriodId, currentDate),
      checksum,
    );
    await updateCase(client, serviceCase.id, {
      formData: { taxPeriodId, snapshot },
    });
    if (snapshot.checksum !== previousSnapshot.checksum) {
      await notifyOtherParty(context, 'tax_figures_updated', {
        shouldEmail: true,
      });
    }
  });
}
