import { Pressable } from 'react-native';
import { layout } from '../styles/layout';

/** A Pressable with a role and visible feedback. `onPress` receives no event. */
export default function Touchable({
  role = 'button',
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...props}
      style={({ pressed }) => [style, pressed && layout.pressed]}
    />
  );
}
