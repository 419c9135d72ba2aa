import { View } from 'react-native';

import { ListTreeIcon, WorkflowIcon } from '../../ui/icons';
import { radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useColors } from '../../ui/useTheme';

export const VIEW_MODES = {
  flowchart: { label: 'Flowchart view', icon: WorkflowIcon },
  list: { label: 'List view', icon: ListTreeIcon },
};

export function ViewModeSwitch({ viewMode, onChange }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.track} />
      {Object.entries(VIEW_MODES).map(([mode, { label, icon: Icon }]) => {
        const isSelected = mode === viewMode;
        return (
          <Touchable
            key={mode}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(mode)}
            style={styles.option}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Icon size={18} color={isSelected ? colors.primary : colors.textMuted} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', paddingHorizontal: 1 },
  track: {
    position: 'absolute',
    top: 4,
    right: 0,
    bottom: 4,
    left: 0,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { width: 40, height: 30, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
  selectedThumb: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
