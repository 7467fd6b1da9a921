import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { radius } from '../styles/spacing';
import Icon from './Icon';

export default function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound,
}) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * (isRound ? 0.46 : 0.55))}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  round: { borderRadius: radius.round },
});
