import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useColors } from './useTheme';

/** Fills the space that it is given. */
export function LoadingState({ message }) {
  const colors = useColors();
  return (
    <View accessible aria-busy aria-label={message} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: 32, alignItems: 'center', justifyContent: 'center', gap: 16 },
  message: { textAlign: 'center' },
});
