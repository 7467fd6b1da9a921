import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { useWithdrawDocument } from '../../../../hooks/useCaseDocuments';
import { getDocumentName } from './documentText';

export default function WithdrawDocumentSheet({ document, sheet }) {
  const { t } = useTranslation();
  const withdrawDocument = useWithdrawDocument();
  return (
    <ConfirmSheet
      isDestructive
      isOpen={sheet.isOpen}
      icon="trash-can-outline"
      title={t('caseDocuments.withdrawTitle', {
        name: getDocumentName(t, document),
      })}
      message={t(
        document.fileName
          ? 'caseDocuments.withdrawFileMessage'
          : 'caseDocuments.withdrawMessage',
      )}
      confirmLabel={t('common.remove')}
      onConfirm={() => withdrawDocument.mutateAsync(document.id)}
      onClose={sheet.close}
    />
  );
}
