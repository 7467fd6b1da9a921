import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../styles/colors';
import AppText from './AppText';

const SIZE = 44;
const RADIUS = 20;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FULL_RING_DAYS = 90;
const URGENT_DAYS = 21;
const SOON_DAYS = 60;

function getRingColor(daysLeft) {
  if (daysLeft <= URGENT_DAYS) {
    return colors.danger;
  }
  return daysLeft <= SOON_DAYS ? colors.primary : colors.success;
}

/** Decorative: the row's text states the days left. */
export default function CountdownRing({ daysLeft }) {
  const isLate = daysLeft < 0;
  const arcLength =
    CIRCUMFERENCE * (isLate ? 1 : Math.min(1, daysLeft / FULL_RING_DAYS));
  const circleProps = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: 'none',
    strokeWidth: 3.5,
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...circleProps} stroke={colors.divider} />
        <Circle
          {...circleProps}
          stroke={getRingColor(daysLeft)}
          strokeLinecap="round"
          strokeDasharray={`${arcLength} ${CIRCUMFERENCE}`}
        />
      </Svg>
      <AppText
        variant={daysLeft > 99 ? 'small' : 'body'}
        weight="black"
        maxFontSizeMultiplier={1}
      >
        {isLate ? '!' : daysLeft}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
