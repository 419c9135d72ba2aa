import Svg, { Path, Rect } from 'react-native-svg';

import { PALETTE } from '../domain/colors';
import { useColors } from './useTheme';

const NODE = { width: 56, height: 36, rx: 12, fill: PALETTE[0].value };
const EDGES = [
  'M56 56C72 56 72 18 88 18',
  'M56 56C72 56 72 94 88 94',
  'M144 18C160 18 160 56 176 56',
  'M144 94C160 94 160 56 176 56',
].join('');

export function FlowIllustration({ width = 196 }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={width} height={(width * 112) / 232} viewBox="0 0 232 112">
      <Path d={EDGES} fill="none" stroke={colors.edge} strokeWidth={3} />
      <Rect {...NODE} x={0} y={38} />
      <Rect {...NODE} x={88} y={0} />
      <Rect {...NODE} x={88} y={76} fillOpacity={0.4} />
      <Rect {...NODE} x={176} y={38} fillOpacity={0.4} />
    </Svg>
  );
}
