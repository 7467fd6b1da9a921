import Svg, { Path } from 'react-native-svg';
import { colors } from '../styles/colors';

/** Marsa's mark: two sails over a hull and a wave. */
export default function SailMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        fill={colors.text}
        d="M25 3c9 6 14 15 15 26H25zM22 10v19H8zM6 32h36c-1 4-4 6-7 7H13c-3-1-6-3-7-7z"
      />
      <Path
        fill="none"
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        d="M5 43q4.750 3 9.500 0t9.500 0 9.500 0 9.500 0"
      />
    </Svg>
  );
}
