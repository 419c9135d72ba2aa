import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createThemedStyles, useColors } from '../../ui/useTheme';

const MESSAGE = 'Preparing the pages…';

/** Not a `Sheet`: that opens over several frames, which building a large document would block. */
export function PdfProgress({ onCancel }) {
  const colors = useColors();
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, []);

  return (
    <View
      aria-modal
      onAccessibilityEscape={onCancel}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Card style={styles.card}>
        <ActivityIndicator size="large" color={colors.primary} />
        <AppText variant="row" style={styles.message}>
          {MESSAGE}
        </AppText>
        <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    padding: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${colors.backdrop}73`,
  },
  card: { paddingTop: 28, paddingBottom: 10, paddingHorizontal: 28, gap: 6 },
  message: { paddingTop: 10, textAlign: 'center' },
}));
