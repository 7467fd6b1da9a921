import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';

/** `status` replaces the file's size. */
export default function AttachmentRow({
  fileName,
  mime,
  sizeBytes,
  status,
  style,
}) {
  const { formatFileSize } = useFormat();
  const isPdf = mime === 'application/pdf';
  return (
    <View style={[layout.row, style]}>
      <IconTile
        icon={isPdf ? 'file-pdf-box' : 'image-outline'}
        tone={isPdf ? 'danger' : 'info'}
      />
      <View style={styles.text}>
        <AppText weight="bold" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="small" secondary>
          {status || formatFileSize(sizeBytes)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
