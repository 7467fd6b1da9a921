import { MAX_INVOICE_LINES } from '@marsa/domain/invoices';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import { useFormContext } from '../../../../components/form/FormContext';
import Section from '../../../../components/Section';
import { useSheet } from '../../../../hooks/useSheet';
import { spacing } from '../../../../styles/spacing';
import InvoiceLineRow from '../InvoiceLineRow';
import LineSheet from './LineSheet';

/** A line is edited in a sheet with its own form, so typing never re-renders the other lines. */
export default function LinesField() {
  const { t } = useTranslation();
  const { values, setValue } = useFormContext();
  const { lines } = values;
  const sheet = useSheet();
  const editedIndex = sheet.value;

  function replaceEditedLine(...replacement) {
    setValue('lines', [
      ...lines.slice(0, editedIndex),
      ...replacement,
      ...lines.slice(editedIndex + 1),
    ]);
    sheet.close();
  }

  return (
    <Section title={t('invoices.items')}>
      <Card isList>
        {lines.map((line, index) => (
          <InvoiceLineRow
            key={index}
            line={line}
            onPress={() => sheet.open(index)}
          />
        ))}
        {lines.length < MAX_INVOICE_LINES && (
          <Button
            variant="link"
            icon="plus"
            label={t('invoices.addItem')}
            onPress={() => sheet.open(lines.length)}
            style={styles.addButton}
          />
        )}
      </Card>
      {sheet.isOpen && (
        <LineSheet
          line={lines[editedIndex]}
          onSave={line => replaceEditedLine(line)}
          onRemove={() => replaceEditedLine()}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  addButton: { justifyContent: 'flex-start', paddingVertical: spacing.md },
});
