import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useServices } from '../../hooks/useServices';
import { AppText } from '../../ui/AppText';
import { CheckIcon } from '../../ui/icons';
import { durations } from '../../ui/theme';
import { createThemedStyles, useColors } from '../../ui/useTheme';

const TITLE = 'Thenly is yours';

export function PurchaseSuccess() {
  const { haptics } = useServices();
  const colors = useColors();
  const styles = useStyles();

  useEffect(() => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, [haptics]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Animated.View entering={ZoomIn.duration(durations.medium)} style={styles.iconDisc}>
        <CheckIcon size={44} strokeWidth={3} color={colors.onPrimary} />
      </Animated.View>
      <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.5} style={styles.text}>
        {TITLE}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        Thank you. The full version is unlocked on all your devices.
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 8 },
  iconDisc: {
    width: 116,
    height: 116,
    marginBottom: 14,
    borderRadius: 58,
    borderWidth: 12,
    borderColor: colors.primarySoft,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  text: { maxWidth: 300, textAlign: 'center' },
}));
