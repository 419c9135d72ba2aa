import Svg, { Circle, Path, Rect } from 'react-native-svg';

// The logo has the same colours in both themes.
const TEAL = '#1F7A7C';
const AMBER = '#FFC46B';
const WHITE = '#FFFFFF';

export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Rect width={96} height={96} rx={24} fill={TEAL} />
      <Path
        d="M36 48C50 48 46 31 58 31M36 48C50 48 46 65 58 65"
        stroke={WHITE}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={29} cy={48} r={13} fill={WHITE} />
      <Path
        d="M23.5 48l4 4 7-8"
        stroke={TEAL}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={67} cy={31} r={10} fill={AMBER} />
      <Circle cx={67} cy={65} r={8.2} stroke={WHITE} strokeWidth={3.6} />
    </Svg>
  );
}
