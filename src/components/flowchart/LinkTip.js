import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { LinkIcon } from '../../ui/icons';
import { radii, sizes } from '../../ui/theme';
import { createThemedStyles, useColors } from '../../ui/useTheme';

/** Teaches the linking gesture, in a project that has no link yet. */
export function LinkTip({ bottom }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.container, { bottom }]}>
      <View style={styles.tip}>
        <LinkIcon size={15} color={colors.primary} />
        <AppText variant="captionStrong" color="primary" style={styles.text}>
          Hold a task, then drag to the next one
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: sizes.screenMargin,
    left: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tip: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.button,
    backgroundColor: colors.primarySoft,
  },
  text: { flexShrink: 1 },
}));
