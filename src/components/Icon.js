import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';
import { useIsRtl } from '../hooks/useLanguage';
import { colors } from '../styles/colors';

const DIRECTIONAL_ICON = /-(left|right)$|^(send|logout|undo|reply)/;

/** A decorative icon; its control carries the label. Directional icons mirror in Arabic. */
export default function Icon({ name, size = 22, color = colors.text }) {
  const isMirrored = useIsRtl() && DIRECTIONAL_ICON.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
