import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../styles/spacing';

const MIN_TEXT_WIDTH = 104;

/** Text with `trailing` at its end. A `trailing` that leaves the text too little room moves below it. */
export default function WrappingRow({ trailing, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[layout.spreadRow, styles.row, style]}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { marginStart: 'auto' },
});
