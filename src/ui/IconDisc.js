import { StyleSheet, View } from 'react-native';

import { TONES } from './tones';
import { useColors } from './useTheme';

/** An icon in a circle. `taskColor` is a colour of the palette, and replaces `tone`. */
export function IconDisc({ icon: Icon, size = 36, tone = 'primary', taskColor }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  const backgroundColor = taskColor ?? colors[fill];
  return (
    <View
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Icon size={size / 2} color={taskColor ? colors.onTaskColor : colors[content]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
