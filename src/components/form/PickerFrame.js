import { Keyboard, StyleSheet } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import AppText from '../AppText';
import Icon from '../Icon';
import FieldFrame from './FieldFrame';

/** A field that shows `text` and opens a picker when pressed. */
export default function PickerFrame({
  label,
  text,
  icon,
  onPress,
  ...frameProps
}) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <FieldFrame
      {...frameProps}
      label={label}
      isLabelFloating={Boolean(text)}
      pressableProps={{
        onPress: openPicker,
        'aria-label': text ? `${label}: ${text}` : label,
      }}
    >
      <AppText variant="subheading" weight="regular" style={styles.text}>
        {text}
      </AppText>
      {icon && <Icon name={icon} size={20} color={colors.textSecondary} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
