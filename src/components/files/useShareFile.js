import { useApiClient } from '../../hooks/useSession';
import { usePlatform } from '../../platform/PlatformContext';

/**
 * Returns `share({ path, fileName, mime })`, which downloads an API path and opens the share sheet.
 * It rejects with an ApiError, so run it through useAction.
 */
export function useShareFile() {
  const client = useApiClient();
  const { files } = usePlatform();
  return async ({ path, fileName, mime }) => {
    const uri = await client.download({ path, fileName });
    await files.share({ uri, name: fileName, mime });
  };
}
