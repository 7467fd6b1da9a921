import { getVisaStatus } from '@marsa/domain/people';
import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { requireFound } from '../http/errors.js';
import { findPerson, listPeople } from './queries.js';
import { createPerson, editPerson, removePerson } from './service.js';

const LIST_PATH = '/companies/:companyId/people';
const ITEM_PATH = `${LIST_PATH}/:personId`;

export function createPeopleRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();
  const serializePerson = person => ({
    ...person,
    visaStatus: getVisaStatus(person, clock.getCurrentDate()),
  });

  router.get(LIST_PATH, async ({ company, query }, response) => {
    const page = await listPeople(pool, company.id, query);
    response.json({ ...page, items: page.items.map(serializePerson) });
  });

  router.post(LIST_PATH, requireClient, async ({ company, body }, response) => {
    const person = await createPerson(dependencies, company.id, body);
    response.status(201).json(serializePerson(person));
  });

  router.get(ITEM_PATH, async ({ company, params }, response) => {
    const person = await findPerson(pool, company.id, params.personId);
    response.json(serializePerson(requireFound(person, 'person')));
  });

  router.put(
    ITEM_PATH,
    requireClient,
    async ({ company, params, body }, response) => {
      const person = await editPerson(
        dependencies,
        company.id,
        params.personId,
        body,
      );
      response.json(serializePerson(person));
    },
  );

  router.delete(
    ITEM_PATH,
    requireClient,
    async ({ company, params }, response) => {
      await removePerson(dependencies, company.id, params.personId);
      response.status(204).end();
    },
  );

  return router;
}
