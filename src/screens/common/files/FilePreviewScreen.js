import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import IconButton from '../../../components/IconButton';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useAction } from '../../../hooks/useAction';
import { useApiClient } from '../../../hooks/useSession';
import { usePlatform } from '../../../platform/PlatformContext';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { showErrorToast } from '../../../utils/toast';
import FileContent from './FileContent';

/** `route.params` is `{ path, fileName, mime }`, where `path` is an API path with its ids filled in. */
export default function FilePreviewScreen({ route }) {
  const { path, fileName, mime } = route.params;
  const { t } = useTranslation();
  const { files } = usePlatform();
  const client = useApiClient();
  // Downloaded once per visit: the file behind a path can be replaced.
  const download = useQuery({
    queryKey: ['download', path],
    queryFn: () => client.download({ path, fileName }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const sharing = useAction(
    () => files.share({ uri: download.data, name: fileName, mime }),
    { onError: () => showErrorToast(t('files.shareFailed')) },
  );
  const shareButton = download.data && (
    <IconButton
      icon="share-variant-outline"
      label={t('files.share')}
      onPress={sharing.run}
    />
  );
  const spinner = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={layout.fill}
    />
  );
  return (
    <Screen title={fileName} trailing={shareButton}>
      <QueryView query={download} skeleton={spinner}>
        {uri => (
          <FileContent
            uri={uri}
            fileName={fileName}
            mime={mime}
            onShare={sharing.run}
          />
        )}
      </QueryView>
    </Screen>
  );
}
