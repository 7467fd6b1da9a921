import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import FieldMessage from '../../../../components/form/FieldMessage';
import {
  useField,
  useFormContext,
} from '../../../../components/form/FormContext';
import ListRow from '../../../../components/ListRow';
import { useCustomer } from '../../../../hooks/useCustomers';
import { useSheet } from '../../../../hooks/useSheet';
import { colors } from '../../../../styles/colors';
import { spacing } from '../../../../styles/spacing';
import CustomerFormSheet from '../../customers/CustomerFormSheet';
import CustomerPickerSheet from '../../customers/CustomerPickerSheet';
import CustomerRow from '../../customers/CustomerRow';

export default function CustomerField() {
  const { t } = useTranslation();
  const { values, setValues } = useFormContext();
  const field = useField('customerId');
  // `recipient` is a copy, which shows while the customer itself is not cached.
  const customer = useCustomer(values.customerId).data ?? values.recipient;
  const pickerSheet = useSheet();
  const formSheet = useSheet();

  function selectCustomer({ id, name, email, trn, address }) {
    setValues({ customerId: id, recipient: { name, email, trn, address } });
    pickerSheet.close();
  }

  return (
    <View
      ref={field.viewRef}
      collapsable={false}
      style={[styles.field, field.errorCode && styles.invalid]}
    >
      {customer ? (
        <CustomerRow
          customer={customer}
          trailing={
            <AppText weight="bold" color={colors.primaryText}>
              {t('common.change')}
            </AppText>
          }
          onPress={pickerSheet.open}
        />
      ) : (
        <ListRow
          icon="account-plus-outline"
          title={t('customers.choose')}
          onPress={pickerSheet.open}
        />
      )}
      <FieldMessage errorCode={field.errorCode} />
      {pickerSheet.isOpen && (
        <CustomerPickerSheet
          onSelect={selectCustomer}
          onCreate={name =>
            pickerSheet.closeThen(() => formSheet.open({ name }))
          }
          onClose={pickerSheet.close}
        />
      )}
      {formSheet.isOpen && (
        <CustomerFormSheet
          customer={formSheet.value}
          onSaved={selectCustomer}
          onClose={formSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  invalid: { marginBottom: 0 },
});
