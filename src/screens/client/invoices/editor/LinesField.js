import { MAX_INVOICE_LINES } from '@marsa/domain/invoices';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import { useFormContext } from '../../../../components/form/FormContext';
import Section from '../../../../components/Section';
import { useLineSuggestions } from '../../../../hooks/useInvoices';
import { spacing } from '../../../../styles/spacing';
import InvoiceLineRow from '../InvoiceLineRow';
import LineSheet from './LineSheet';

const EditableLineRow = memo(function LineRow({ line, index, onEdit }) {
  return <InvoiceLineRow line={line} onPress={() => onEdit(index)} />;
});

/** A line is edited in a sheet with its own form, so typing never re-renders the other lines. */
export default function LinesField() {
  const { t } = useTranslation();
  const { values, setValue } = useFormContext();
  const { lines } = values;
  const suggestions = useLineSuggestions().data?.items ?? [];
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEditedLine(...replacement) {
    setValue('lines', [
      ...lines.slice(0, editedIndex),
      ...replacement,
      ...lines.slice(editedIndex + 1),
    ]);
    setEditedIndex(null);
  }

  return (
    <Section title={t('invoices.items')}>
      <Card isList>
        {lines.map((line, index) => (
          <EditableLineRow
            key={index}
            line={line}
            index={index}
            onEdit={setEditedIndex}
          />
        ))}
        {lines.length < MAX_INVOICE_LINES && (
          <Button
            variant="link"
            icon="plus"
            label={t('invoices.addItem')}
            onPress={() => setEditedIndex(lines.length)}
            style={styles.addButton}
          />
        )}
      </Card>
      {editedIndex !== null && (
        <LineSheet
          line={lines[editedIndex]}
          suggestions={suggestions}
          onSave={line => replaceEditedLine(line)}
          onRemove={() => replaceEditedLine()}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  addButton: { justifyContent: 'flex-start', paddingVertical: spacing.md },
});
