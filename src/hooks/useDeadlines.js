import { listDeadlines } from '../api/deadlines';
import { useCompanyQuery } from './useCompanyData';

export const useDeadlines = () =>
  useCompanyQuery(['deadlines'], listDeadlines, null);
