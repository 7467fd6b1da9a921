import { useEffect } from 'react';
import {
  createPerson,
  getPerson,
  listPeople,
  removePerson,
  updatePerson,
} from '../api/people';
import {
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
} from './useCompanyData';

const getPersonKey = person => ['people', 'detail', person.id];

export const usePeople = () => useCompanyList('people', listPeople);

/** Loads every page, for a picker that searches on the phone. */
export function useAllPeople() {
  const people = usePeople();
  const { hasNextPage, isFetching, isError, fetchNextPage } = people;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return people;
}

export const usePerson = personId =>
  useCompanyQuery(['people', 'detail'], getPerson, personId);

export const useCreatePerson = () =>
  useCompanyMutation(createPerson, getPersonKey);

export const useUpdatePerson = () =>
  useCompanyMutation(updatePerson, getPersonKey);

export const useRemovePerson = () => useCompanyMutation(removePerson);
