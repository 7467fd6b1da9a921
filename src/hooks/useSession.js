import { useContext } from 'react';
import { useSelector } from 'react-redux';
import { ApiClientContext } from '../session/contexts';

export const useApiClient = () => useContext(ApiClientContext);

export const useUser = () => useSelector(state => state.session.user);

export const useCompanyId = () =>
  useSelector(state => state.session.activeCompanyId);

/** An advisor reads a client's books and invoices but never changes them. */
export const useIsOwner = () =>
  useSelector(state => state.session.user?.role === 'client');
