import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import Chips from '../Chips';

/** One scrolling row of filter chips. The `value` null selects all options. */
export default function OptionFilter({ allLabel, options, ...chipsProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <Chips
        {...chipsProps}
        options={[{ value: null, label: allLabel }, ...options]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the sheet's edges, so that a clipped chip shows that the row scrolls.
  row: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
