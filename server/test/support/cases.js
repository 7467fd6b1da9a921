import { readBody } from '../../dev/actors.js';

export function buildSetupRequest(shares = ['60', '40']) {
  return {
    type: 'free_zone_setup',
    formData: {
      jurisdiction: 'dmcc',
      legalForm: 'fzco',
      tradeNames: ['Sandline Labs', 'Sandline Works', 'Dune Signal'],
      activities: ['software_development'],
      shareholders: shares.map((share, index) => ({
        fullName: `Shareholder ${index + 1}`,
        nationality: 'JO',
        share,
      })),
    },
  };
}

export const createSetupCase = owner =>
  readBody(owner.post('/cases', buildSetupRequest()));
