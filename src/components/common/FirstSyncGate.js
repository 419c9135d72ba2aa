import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectLastSyncedAt, selectSyncStatus } from '../../store/selectors/accountSelectors';
import { AppText } from '../../ui/AppText';
import { useColors } from '../../ui/useTheme';

/** Wraps an empty state, which would mislead while the account's first pull is still running. */
export function FirstSyncGate({ children }) {
  const colors = useColors();
  const isLoading = useSelector(
    (state) => selectLastSyncedAt(state) === null && selectSyncStatus(state) === 'syncing',
  );
  if (!isLoading) return children;

  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textMuted">Fetching your plans…</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
});
