import { addDays } from '@marsa/domain/dates';
import { readBody } from '../actors.js';

export async function seedCases({ owner, currentDate, setDate }) {
  setDate(addDays(currentDate, -6));
  await readBody(
    owner.post('/cases', {
      type: 'free_zone_setup',
      formData: {
        jurisdiction: 'dmcc',
        legalForm: 'fzco',
        tradeNames: ['Sandline Labs', 'Sandline Works', 'Dune Signal'],
        activities: ['software_development'],
        shareholders: [
          { fullName: 'Layla Mansour', nationality: 'JO', share: '60' },
          { fullName: 'Arjun Mehta', nationality: 'IN', share: '40' },
        ],
      },
    }),
  );
}
