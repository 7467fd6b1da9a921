import { useEffect, useState } from 'react';
import { useUser } from '../../hooks/useSession';
import { usePlatform } from '../../platform/PlatformContext';
import { getUserKey, readJson, writeJson } from '../../session/storage';

/** Keeps a form's progress on the phone. `progress` is undefined while it is read, and null when there is none. */
export function useSavedProgress(name) {
  const { storage } = usePlatform();
  const storageKey = getUserKey(useUser().id, `form:${name}`);
  const [progress, setProgress] = useState();
  useEffect(() => {
    readJson(storage, storageKey).then(setProgress);
  }, [storage, storageKey]);
  return {
    progress,
    saveProgress: nextProgress => writeJson(storage, storageKey, nextProgress),
    async clearProgress() {
      await storage.removeItem(storageKey);
      setProgress(null);
    },
  };
}
