import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../styles/colors';
import { radius, sizes } from '../../styles/spacing';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { CalendarContext } from './CalendarContext';

const DAY_SIZE = 36;

export default function CalendarDay({ date: { dateString, day } }) {
  const { formatDate } = useFormat();
  const { minDate, maxDate, getDayState, onSelect } =
    useContext(CalendarContext);
  const {
    isSelected = false,
    isHighlighted,
    hasDot,
    description,
    ...state
  } = getDayState(dateString);
  const isDisabled =
    state.isDisabled || dateString < minDate || dateString > maxDate;
  return (
    <Touchable
      aria-label={[formatDate(dateString, 'dddd D MMMM'), description]
        .filter(Boolean)
        .join(', ')}
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(dateString)}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          isHighlighted && styles.highlighted,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          weight={isSelected || isHighlighted ? 'black' : 'regular'}
          maxFontSizeMultiplier={1.2}
          style={isDisabled && styles.disabled}
        >
          {day}
        </AppText>
        {hasDot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
  },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    bottom: 2,
    width: 5,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
