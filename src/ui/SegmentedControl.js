import { View } from 'react-native';

import { AppText } from './AppText';
import { radii, sizes } from './theme';
import { Touchable } from './Touchable';
import { createThemedStyles, useColors } from './useTheme';

function Segment({ label, icon: Icon, isSelected, onPress }) {
  const colors = useColors();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.segment, !Icon && styles.textSegment]}
    >
      <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
        {Icon ? (
          <Icon size={18} color={colors[color]} />
        ) : (
          <AppText variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/**
 * Chooses one key of `options`. An option that has an icon shows it instead of its label.
 * @param {{ options: Record<string, { label: string, icon?: Function }> }} props
 */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.track} />
      {Object.entries(options).map(([key, { label, icon }]) => (
        <Segment
          key={key}
          label={label}
          icon={icon}
          isSelected={key === value}
          onPress={() => onChange(key)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', paddingHorizontal: 1 },
  track: {
    position: 'absolute',
    top: 3,
    right: 0,
    bottom: 3,
    left: 0,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  textSegment: { flexGrow: 1 },
  thumb: { flexGrow: 1, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
  selectedThumb: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
