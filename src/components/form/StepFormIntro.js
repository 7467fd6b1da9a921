import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { layout } from '../../styles/layout';
import Button from '../Button';
import Notice from '../Notice';
import Screen from '../Screen';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** The page before a step form, from which saved progress is resumed or discarded. */
export default function StepFormIntro({
  title,
  savedProgress,
  onStart,
  children,
}) {
  const { t } = useTranslation();
  const { progress, clearProgress } = savedProgress;
  const restartSheet = useSheet();
  const footer = progress ? (
    <>
      <Notice message={t('stepForm.progressSaved')} />
      <View style={layout.row}>
        <Button
          variant="secondary"
          label={t('stepForm.restart')}
          onPress={restartSheet.open}
        />
        <Button
          label={t('common.continue')}
          onPress={onStart}
          style={layout.fill}
        />
      </View>
    </>
  ) : (
    <Button
      label={t('stepForm.start')}
      isDisabled={progress === undefined}
      onPress={onStart}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollView contentContainerStyle={layout.screenContent}>
        {children}
      </ScrollView>
      <ConfirmSheet
        isOpen={restartSheet.isOpen}
        isDestructive
        icon="restart"
        title={t('stepForm.restartTitle')}
        message={t('stepForm.restartMessage')}
        confirmLabel={t('stepForm.restart')}
        onConfirm={async () => {
          await clearProgress();
          onStart();
        }}
        onClose={restartSheet.close}
      />
    </Screen>
  );
}
