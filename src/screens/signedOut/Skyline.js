import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../styles/colors';

export default function Skyline({ height }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="0 0 390 210"
      preserveAspectRatio="xMidYMax slice"
    >
      <Circle cx={292} cy={82} r={38} fill={colors.primarySoft} />
      <Path
        fill={colors.primaryLight}
        d="M0 146h28v-22h30v86H0zM96 104l30-14v120H96zM232 116h32v94h-32zM340 132h26v20h24v58h-50z"
      />
      <Path
        fill={colors.text}
        d="M52 152h40v58H52zM128 130l34-18v98h-34zM170 138h7v-38h7V64h6V38h3V10h2v28h3v26h6v36h7v38h7v72h-48zM226 160h38v50h-38zM282 92h3v14c34 16 46 54 40 104h-43z"
      />
      <Path
        fill={colors.primaryTint}
        d="M0 194q48-14 98-2t98 2 98-2 96 2v16H0z"
      />
    </Svg>
  );
}
