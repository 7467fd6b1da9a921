import { PDF_MIME } from '@marsa/domain/uploads';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getReceiptPath } from '../../../../api/transactions';
import ListRow from '../../../../components/ListRow';
import { useCompanyId } from '../../../../hooks/useSession';

export const getReceiptIcon = mime =>
  mime === PDF_MIME ? 'file-pdf-box' : 'image-outline';

/** A stored receipt, which opens in the file preview. */
export default function ReceiptRow({ transactionId, receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const path = getReceiptPath(useCompanyId(), transactionId);
  const { fileName, mime } = receipt;
  return (
    <ListRow
      icon={getReceiptIcon(mime)}
      title={fileName}
      subtitle={t('books.viewReceipt')}
      onPress={() =>
        navigation.navigate('FilePreview', { path, fileName, mime })
      }
    />
  );
}
