import { addDays } from '@marsa/domain/dates';
import { readBody } from '../actors.js';

const RESIDENTS = [
  { fullName: 'Layla Mansour', passportNo: 'Q7731045', daysToExpiry: 412 },
  { fullName: 'Maria Santos', passportNo: 'P2209381B', daysToExpiry: 41 },
];

export async function seedPeople({ owner, currentDate }) {
  for (const { daysToExpiry, ...person } of RESIDENTS) {
    const expiryDate = addDays(currentDate, daysToExpiry);
    await readBody(
      owner.post('/people', {
        ...person,
        visaExpiry: expiryDate,
        eidExpiry: expiryDate,
      }),
    );
  }
}
