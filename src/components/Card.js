import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import Touchable from './Touchable';

/** A white card. `isList` puts a divider between its children, which are rows. */
export default function Card({ isList, onPress, style, children, ...props }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      {...props}
      style={[styles.card, isList && styles.list, style]}
    >
      {isList
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))
        : children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
});
