import { createContext, useContext } from 'react';

/**
 * @typedef {{ uri: string, name: string, mime: string, sizeBytes: number }} LocalFile
 * @typedef {{ url: string, headers: object, signal: AbortSignal, onProgress(fraction: number): void }} Transfer
 *
 * @typedef {object} Files A picker resolves to null when it is cancelled.
 * @property {() => Promise<LocalFile | null>} takePhoto Rejects with code camera_denied or camera_unavailable.
 * @property {() => Promise<LocalFile | null>} pickPhoto
 * @property {(options: { imagesOnly?: boolean }) => Promise<LocalFile | null>} pickDocument
 * @property {(request: Transfer & { fields: object, file: LocalFile }) => Promise<{ status: number, text: string }>} upload
 * @property {(request: Transfer & { fileName: string }) => Promise<{ status: number, uri?: string, text?: string }>} download
 * @property {(file: { uri: string, name: string, mime: string }) => Promise<void>} share
 * @property {(file: LocalFile) => Promise<LocalFile>} keep Returns a copy that lasts until `remove`.
 * @property {(file: LocalFile) => Promise<void>} remove
 * @property {() => Promise<void>} clearTemporary Deletes every picked and downloaded file.
 */

/**
 * Everything that only a phone provides. Each entry point hands its own implementation to App.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl
 * @property {'en' | 'ar'} deviceLanguage
 * @property {object} [safeAreaMetrics]
 * @property {object} [navigationRef] Receives the navigator, for an entry point that opens routes itself.
 * @property {{ getToken(): Promise<string | null>, setToken(token: string): Promise<void>, clearToken(): Promise<void> }} tokenStore
 * @property {{ getItem(key: string): Promise<string | null>, setItem(key: string, value: string): Promise<void>,
 *   removeItem(key: string): Promise<void>, getAllKeys(): Promise<string[]> }} storage Not encrypted.
 * @property {{ subscribe(listener: (isOnline: boolean) => void): () => void }} connectivity
 * @property {(url: string) => WebSocket} openSocket
 * @property {(isRtl: boolean) => void} applyLayoutDirection Restarts the app when the direction changes.
 * @property {import('react').ComponentType<{ title: string, value: string, minDate?: string, maxDate?: string,
 *   onSelect(date: string): void, onClose(): void }>} DatePicker Open while mounted.
 * @property {{ reportError(error: unknown): void, setUserId(id: string | null): void }} crashReporter
 * @property {Files} files
 * @property {(text: string) => Promise<unknown>} shareText
 * @property {(url: string) => Promise<void>} openUrl Opens an https link in the app that handles it.
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {import('react').ComponentType<{ uri: string, label: string, onError(): void }>} PdfView
 */
export const PlatformContext = createContext(null);

/** @returns {Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}
