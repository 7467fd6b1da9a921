import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../../components/Card';
import { useFilePicker } from '../../../../components/files/useFilePicker';
import IconButton from '../../../../components/IconButton';
import ListRow from '../../../../components/ListRow';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import ReceiptRow, { getReceiptIcon } from './ReceiptRow';

/** `receipt` is the server's file, and `receiptFile` a file on this phone that will replace it. */
export default function ReceiptCard({ form }) {
  const { t } = useTranslation();
  const { id, receipt, receiptFile } = form.values;
  const picker = useFilePicker({
    onPick: file => form.setValue('receiptFile', file),
  });
  const removeReceipt = () =>
    form.setValues(
      receiptFile
        ? { receiptFile: null }
        : { receipt: null, isReceiptRemoved: true },
    );

  function renderRow() {
    if (receiptFile) {
      return (
        <ListRow
          icon={getReceiptIcon(receiptFile.mime)}
          title={receiptFile.name}
          subtitle={t('books.receiptNotUploaded')}
        />
      );
    }
    return receipt ? (
      <ReceiptRow transactionId={id} receipt={receipt} />
    ) : (
      <ListRow
        icon="camera-outline"
        title={t('books.attachReceipt')}
        subtitle={t('books.attachReceiptHint')}
        onPress={picker.open}
      />
    );
  }

  return (
    <>
      <Card isList>
        <View style={layout.row}>
          <View style={layout.fill}>{renderRow()}</View>
          {(receiptFile || receipt) && (
            <IconButton
              icon="close"
              color={colors.textSecondary}
              label={t('books.removeReceipt')}
              onPress={removeReceipt}
            />
          )}
        </View>
      </Card>
      {picker.sheets}
    </>
  );
}
