import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import SyncBadge from '../../../components/SyncBadge';
import { useAction } from '../../../hooks/useAction';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { CHANGE_TYPES } from './changeTypes';
import RecordSummary from './RecordSummary';
import { useChangeResolution } from './useChangeResolution';

export default function ChangeCard({ entry, onEdit, onDiscard }) {
  const { t } = useTranslation();
  const { resource, operation, record, error } = entry;
  const { message, serverRecord, action } = useChangeResolution(entry, onEdit);
  const resolution = useAction(() => action.run());
  return (
    <Card>
      <View style={styles.header}>
        <Icon
          name={CHANGE_TYPES[resource].icon}
          size={20}
          color={colors.textSecondary}
        />
        <AppText weight="bold" style={layout.fill}>
          {t(`sync.changes.${resource}.${operation}`)}
        </AppText>
        <SyncBadge syncState={error ? 'refused' : 'pending'} />
      </View>
      {message ? (
        <Notice tone={error ? 'primary' : 'info'} message={message} />
      ) : null}
      <RecordSummary
        resource={resource}
        record={record}
        label={serverRecord && t('sync.thisPhone')}
      />
      {serverRecord && (
        <RecordSummary
          resource={resource}
          record={serverRecord}
          label={t('sync.otherDevice')}
        />
      )}
      <ErrorNotice error={resolution.error} />
      <View style={layout.row}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.discard')}
          onPress={onDiscard}
          style={layout.fill}
        />
        {action && (
          <Button
            isCompact
            label={action.label}
            isLoading={resolution.isRunning}
            onPress={resolution.run}
            style={layout.fill}
          />
        )}
        {!error && operation !== 'delete' && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.edit')}
            onPress={onEdit}
            style={layout.fill}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
