import { createContext } from 'react';

export const ApiClientContext = createContext(null);
export const SyncQueueContext = createContext(null);
