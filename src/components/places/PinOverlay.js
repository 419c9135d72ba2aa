import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../../ui/useTheme';

const PIN_WIDTH = 36;
const PIN_HEIGHT = 48;
const PIN_PATH = 'M18 47C18 47 1 29.5 1 18a17 17 0 0 1 34 0C35 29.5 18 47 18 47Z';

/**
 * Marks the centre of the map. It is drawn above the map and not in it, so that it stays still
 * while the map moves. Without `radius`, in points, the pin is faded: no position is chosen.
 */
export function PinOverlay({ radius }) {
  const colors = useColors();
  const isSet = radius !== null;
  return (
    <View aria-hidden style={styles.overlay}>
      {isSet && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Circle
            cx="50%"
            cy="50%"
            r={radius}
            fill={colors.accent}
            fillOpacity={0.18}
            stroke={colors.primary}
            strokeWidth={2}
          />
        </Svg>
      )}
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT} style={styles.pin}>
        <Path d={PIN_PATH} fill={isSet ? colors.primary : colors.edge} />
        <Circle cx={18} cy={18} r={6.5} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { position: 'absolute', bottom: '50%' },
});
