import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { sizes } from '../../styles/spacing';
import AppText from '../AppText';
import FieldMessage from './FieldMessage';
import { useField } from './FormContext';

export default function SwitchField({ name, label, hint }) {
  const field = useField(name);
  return (
    <View ref={field.viewRef} collapsable={false} style={layout.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => field.setValue(!field.value)}
        style={styles.label}
      >
        <AppText weight="bold">{label}</AppText>
        <FieldMessage errorCode={field.errorCode} hint={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={Boolean(field.value)}
        onValueChange={field.setValue}
        trackColor={{ false: colors.border, true: colors.primary }}
        thumbColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The label toggles the switch too, which alone is under 44 points high.
  label: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
