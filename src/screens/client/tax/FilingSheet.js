import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { v4 as createUuid } from 'uuid';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import BottomSheet from '../../../components/sheets/BottomSheet';
import { useAction } from '../../../hooks/useAction';
import { useCreateCase } from '../../../hooks/useCases';
import { useUpdateFilingSnapshot } from '../../../hooks/useTax';
import { layout } from '../../../styles/layout';
import { showToast } from '../../../utils/toast';
import KeyFigures from './KeyFigures';
import { usePeriodText } from './usePeriodText';

/** Takes the owner's confirmation of a period's figures: the first, which opens the case, or an update. */
export default function FilingSheet({ summary, onClose }) {
  const { t } = useTranslation();
  const { formatTitle } = usePeriodText();
  const navigation = useNavigation();
  const createCase = useCreateCase();
  const updateSnapshot = useUpdateFilingSnapshot();
  const [{ caseId, isUpdate }] = useState({
    caseId: summary.caseId ?? createUuid(),
    isUpdate: summary.caseId !== null,
  });
  const figures = summary.updatedFigures ?? summary;

  const confirmation = useAction(async () => {
    const { checksum } = figures;
    if (isUpdate) {
      await updateSnapshot.mutateAsync({ caseId, checksum });
    } else {
      await createCase.mutateAsync({
        id: caseId,
        type: `${summary.taxType}_return`,
        formData: { taxPeriodId: summary.id, checksum },
      });
      navigation.navigate('CaseDetail', { caseId });
    }
    showToast(t(isUpdate ? 'tax.figuresUpdated' : 'tax.filingRequested'));
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice error={confirmation.error} />
      <Button
        label={t('tax.confirmFigures')}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
    </>
  );
  return (
    <BottomSheet
      isOpen
      title={formatTitle(summary)}
      footer={footer}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={layout.stack}>
        <KeyFigures
          figures={figures}
          previousAmount={isUpdate ? summary.amountDue : undefined}
        />
        {summary.warnings.length > 0 && (
          <Notice
            tone="primary"
            message={t('tax.stillToCheck', {
              titles: summary.warnings
                .map(({ code }) => t(`tax.groups.${code}.title`))
                .join(' · '),
            })}
          />
        )}
        <AppText variant="caption" secondary>
          {t('tax.confirmationNote')}
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
}
