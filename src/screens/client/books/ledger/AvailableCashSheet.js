import { negateAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import AppText from '../../../../components/AppText';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';
import { getCurrentDate } from '../../../../utils/currentDate';

export default function AvailableCashSheet({ sheet, position }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const formatDeduction = amount => formatAmount(negateAmount(amount));
  const openEntries = account =>
    sheet.closeThen(() =>
      navigation.navigate('AccountEntries', {
        account,
        side: 'debit',
        endDate: getCurrentDate(),
      }),
    );
  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      title={t('books.availableCash')}
      onClose={sheet.close}
    >
      <ScrollView>
        <AppText secondary>{t('books.availableCashMessage')}</AppText>
        <ValueRow
          label={t('books.cash')}
          value={formatAmount(position.cash)}
          onPress={() => openEntries('cash')}
        />
        <ValueRow
          label={t('books.vatOwed')}
          value={formatDeduction(position.vatOwed)}
          onPress={() => openEntries('vat')}
        />
        <ValueRow
          label={t('reports.rows.customer_credit')}
          value={formatDeduction(position.customerCredit)}
          onPress={() => openEntries('customer_credit')}
        />
        <ValueRow
          label={t('books.unpaidCorporateTax')}
          value={formatDeduction(position.unpaidCorporateTax)}
          onPress={() =>
            sheet.closeThen(() => navigation.setParams({ tab: 'tax' }))
          }
        />
        <ValueRow
          isTotal
          isIndented
          label={t('books.availableCash')}
          value={formatAmount(position.availableCash)}
        />
      </ScrollView>
    </BottomSheet>
  );
}
