import { freeZoneSetupSchema } from '@marsa/domain/setupForms';
import { activitiesStep } from './activitiesStep';
import { freeZoneStep } from './freeZoneStep';
import { EMPTY_SHAREHOLDER, shareholdersStep } from './shareholdersStep';
import { tradeNamesStep } from './tradeNamesStep';

export const freeZoneSetupForm = {
  schema: freeZoneSetupSchema,
  initialValues: {
    tradeNames: ['', '', ''],
    activities: [],
    shareholders: [{ ...EMPTY_SHAREHOLDER, share: '100' }],
  },
  steps: [freeZoneStep, tradeNamesStep, activitiesStep, shareholdersStep],
};
