import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import DateField from '../../../../components/form/DateField';
import { useFormContext } from '../../../../components/form/FormContext';
import TextField from '../../../../components/form/TextField';
import ListRow from '../../../../components/ListRow';
import Section from '../../../../components/Section';

/** The date of supply, reference and note, collapsed until the draft has one. */
export default function OptionalFields() {
  const { t } = useTranslation();
  const { values, setValue } = useFormContext();
  const [isExpanded, setIsExpanded] = useState(
    Boolean(values.supplyDate || values.reference || values.note),
  );
  if (!isExpanded) {
    return (
      <Card isList>
        <ListRow
          icon="text-box-plus-outline"
          tone="neutral"
          title={t('invoices.moreDetails')}
          subtitle={t('invoices.moreDetailsHint')}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }
  return (
    <Section title={t('invoices.moreDetails')}>
      <Card>
        <DateField
          name="supplyDate"
          label={t('invoices.supplyDate')}
          hint={t('invoices.supplyDateHint')}
        />
        {values.supplyDate ? (
          <Button
            variant="link"
            label={t('invoices.clearSupplyDate')}
            onPress={() => setValue('supplyDate', null)}
            style={styles.clearButton}
          />
        ) : null}
        <TextField
          name="reference"
          label={t('invoices.reference')}
          hint={t('invoices.referenceHint')}
        />
        <TextField name="note" kind="multiline" label={t('invoices.note')} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-start' },
});
