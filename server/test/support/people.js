import { randomInt } from 'node:crypto';
import { readBody } from '../../dev/actors.js';

export const createPerson = (owner, fields) =>
  readBody(
    owner.post('/people', {
      fullName: 'Omar Haddad',
      passportNo: `N${randomInt(1e8, 1e9)}`,
      ...fields,
    }),
  );
