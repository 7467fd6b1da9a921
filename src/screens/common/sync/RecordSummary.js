import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { radius, spacing } from '../../../styles/spacing';
import { CHANGE_TYPES } from './changeTypes';

/** `label` tells two versions of one record apart. */
export default function RecordSummary({ resource, record, label }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { getTitle, listDetails } = CHANGE_TYPES[resource];
  return (
    <View style={styles.summary}>
      {label ? (
        <AppText variant="small" weight="bold" color={colors.primaryText}>
          {label}
        </AppText>
      ) : null}
      <AppText weight="bold">{getTitle(t, record)}</AppText>
      <AppText variant="caption" secondary numberOfLines={3}>
        {listDetails(record, formatters).filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
});
