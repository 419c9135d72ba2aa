import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../ui/useTheme';

const DOT_PITCH = 16;
/** The dots' pitch in the scene. It halves or doubles as needed to stay near this on the screen. */
const SCENE_PITCH = 22;
/** The grid is at most two pitches off, and that part must lie outside the canvas. */
const BLEED = 2 * DOT_PITCH;

/** The grid is drawn once, and then only moved by less than one pitch, which costs no redraw. */
export const DotGrid = memo(function DotGrid({ viewport, size }) {
  const colors = useColors();
  const width = size.width + BLEED;
  const height = size.height + BLEED;
  const rows = Array.from(
    { length: Math.ceil(height / DOT_PITCH) },
    (_, index) => `M${DOT_PITCH / 2} ${(index + 0.5) * DOT_PITCH}H${width}`,
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.read();
    const octave = Math.log2((SCENE_PITCH * scale) / DOT_PITCH);
    const gridScale = 2 ** (octave - Math.floor(octave));
    const pitch = DOT_PITCH * gridScale;
    const wrap = (translation) => translation - Math.ceil(translation / pitch) * pitch;
    return { transform: [{ translateX: wrap(x) }, { translateY: wrap(y) }, { scale: gridScale }] };
  });

  return (
    <Animated.View style={[styles.grid, animatedStyle]}>
      <Svg width={width} height={height}>
        <Path
          d={rows.join('')}
          fill="none"
          stroke={colors.edge}
          strokeOpacity={0.3}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOT_PITCH - 0.01]}
        />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
