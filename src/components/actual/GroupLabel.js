import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { DUE_GROUPS } from '../../domain/actualList';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { AppText } from '../../ui/AppText';
import { SectionLabel } from '../../ui/SectionLabel';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function GroupLabel({ groupKey, title, count }) {
  const navigation = useNavigation();
  const { isReadOnly, guardWrite } = useWriteGuard();
  return (
    <View style={styles.row}>
      <SectionLabel
        color={groupKey === DUE_GROUPS.overdue.key ? 'danger' : undefined}
        style={styles.label}
      >
        {title}
      </SectionLabel>
      {groupKey === DUE_GROUPS.undated.key && count > 1 && (
        <Touchable
          isLocked={isReadOnly}
          onPress={guardWrite(() => navigation.navigate('Reorder'))}
          style={styles.button}
        >
          <AppText variant="captionStrong" color="primary">
            Reorder
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { flex: 1 },
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 8,
    paddingBottom: 6,
    justifyContent: 'flex-end',
  },
});
