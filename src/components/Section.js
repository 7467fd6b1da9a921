import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../styles/spacing';
import AppText from './AppText';
import Button from './Button';

/** A titled group. `action` is `{ label, onPress }`; `note` is plain text in its position. */
export default function Section({ title, action, note, children }) {
  return (
    <View style={styles.section}>
      <View style={[layout.spreadRow, styles.header]}>
        <AppText role="heading" variant="subheading" weight="black">
          {title}
        </AppText>
        {action && <Button variant="link" {...action} style={styles.action} />}
        {note ? (
          <AppText variant="caption" secondary>
            {note}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  header: { marginTop: spacing.xs },
  action: { marginVertical: -10 },
});
