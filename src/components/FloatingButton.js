import { StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import Button from './Button';

/** The main action of a list. PagedList leaves room for it below its last row. */
export default function FloatingButton(props) {
  return <Button icon="plus" {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: spacing.lg,
    end: spacing.lg,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
});
