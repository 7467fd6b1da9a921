import { createContext, useContext } from 'react';

/**
 * Everything that only a phone provides. Each entry point hands its own implementation to App.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl
 * @property {'en' | 'ar'} deviceLanguage
 * @property {object} [safeAreaMetrics]
 * @property {{ getToken(): Promise<string | null>, setToken(token: string): Promise<void>, clearToken(): Promise<void> }} tokenStore
 * @property {{ getItem(key: string): Promise<string | null>, setItem(key: string, value: string): Promise<void>,
 *   removeItem(key: string): Promise<void>, getAllKeys(): Promise<string[]> }} storage Not encrypted.
 * @property {{ subscribe(listener: (isOnline: boolean) => void): () => void }} connectivity
 * @property {(isRtl: boolean) => void} applyLayoutDirection Restarts the app when the direction changes.
 * @property {import('react').ComponentType<{ title: string, value: string, minDate?: string, maxDate?: string,
 *   onSelect(date: string): void, onClose(): void }>} DatePicker Open while mounted.
 */
export const PlatformContext = createContext(null);

/** @returns {Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}
