import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import IconButton from '../../../../components/IconButton';
import SelectSheet from '../../../../components/sheets/SelectSheet';
import { useAction } from '../../../../hooks/useAction';
import { useReviewDocument } from '../../../../hooks/useCaseDocuments';
import { useSheet } from '../../../../hooks/useSheet';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/spacing';
import { getErrorText } from '../../../../utils/errorText';
import { showErrorToast } from '../../../../utils/toast';
import DocumentRow, { DocumentBadge } from './DocumentRow';
import { getDocumentName } from './documentText';
import ReviewDocumentSheet from './ReviewDocumentSheet';
import WithdrawDocumentSheet from './WithdrawDocumentSheet';

export default function AdvisorDocumentRow({ document }) {
  const { t } = useTranslation();
  const reviewDocument = useReviewDocument();
  const menuSheet = useSheet();
  const reviewSheet = useSheet();
  const withdrawSheet = useSheet();
  const acceptance = useAction(
    () =>
      reviewDocument.mutateAsync({
        documentId: document.id,
        status: 'accepted',
        uploadedAt: document.uploadedAt,
      }),
    { onError: error => showErrorToast(getErrorText(t, error)) },
  );
  const name = getDocumentName(t, document);
  const getLabels = label => ({ label, 'aria-label': `${label}: ${name}` });
  const menuActions = {
    requestAgain: () => reviewSheet.open('requested'),
    withdraw: withdrawSheet.open,
  };
  const trailing = (
    <View style={styles.trailing}>
      {document.status !== 'uploaded' && (
        <DocumentBadge status={document.status} />
      )}
      <IconButton
        icon="dots-vertical"
        size={20}
        label={`${t('advisor.more')}: ${name}`}
        onPress={menuSheet.open}
      />
    </View>
  );
  return (
    <DocumentRow document={document} trailing={trailing}>
      {document.status === 'uploaded' && (
        <View style={layout.row}>
          <Button
            isCompact
            variant="danger"
            {...getLabels(t('caseDocuments.reject'))}
            onPress={() => reviewSheet.open('rejected')}
            style={layout.fill}
          />
          <Button
            isCompact
            variant="secondary"
            icon="check"
            {...getLabels(t('caseDocuments.accept'))}
            isLoading={acceptance.isRunning}
            onPress={acceptance.run}
            style={layout.fill}
          />
        </View>
      )}
      <SelectSheet
        isOpen={menuSheet.isOpen}
        title={name}
        options={[
          {
            value: 'requestAgain',
            label: t('caseDocuments.requestAgain'),
            icon: 'refresh',
          },
          {
            value: 'withdraw',
            label: t('caseDocuments.withdraw'),
            icon: 'trash-can-outline',
            tone: 'danger',
          },
        ]}
        onSelect={actionName => menuSheet.closeThen(menuActions[actionName])}
        onClose={menuSheet.close}
      />
      {reviewSheet.isOpen && (
        <ReviewDocumentSheet
          document={document}
          status={reviewSheet.value}
          onClose={reviewSheet.close}
        />
      )}
      <WithdrawDocumentSheet document={document} sheet={withdrawSheet} />
    </DocumentRow>
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacing.md,
  },
});
