import { StyleSheet, View } from 'react-native';

import { MAX_INTERVAL } from '../../domain/recurrenceForm';
import { formatPeriod } from '../../domain/recurrenceLabels';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { MinusIcon, PlusIcon } from '../../ui/icons';

const LONG_PRESS_STEP = 10;

/** A press changes `interval` by one, and a long press by ten. */
export function IntervalStepper({ freq, interval, onChange }) {
  const addToInterval = (step) => onChange(Math.min(MAX_INTERVAL, Math.max(1, interval + step)));
  return (
    <View style={styles.row}>
      <AppText variant="label" accessibilityLiveRegion="polite" style={styles.label}>
        Every {formatPeriod({ freq, interval })}
      </AppText>
      <IconButton
        icon={MinusIcon}
        label="Decrease the interval"
        isRaised
        isDisabled={interval === 1}
        onPress={() => addToInterval(-1)}
        onLongPress={() => addToInterval(-LONG_PRESS_STEP)}
      />
      <IconButton
        icon={PlusIcon}
        label="Increase the interval"
        isRaised
        isDisabled={interval === MAX_INTERVAL}
        onPress={() => addToInterval(1)}
        onLongPress={() => addToInterval(LONG_PRESS_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 8, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
