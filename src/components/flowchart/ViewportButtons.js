import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { CrosshairIcon, ScanIcon } from '../../ui/icons';
import { sizes } from '../../ui/theme';

export function ViewportButtons({ left, bottom, onFitAll, onShowActionable }) {
  return (
    <View style={[styles.row, { left, bottom }]}>
      <IconButton isRaised icon={ScanIcon} size={20} label="Fit all tasks" onPress={onFitAll} />
      <IconButton
        isRaised
        icon={CrosshairIcon}
        size={20}
        label="Go to ready tasks"
        onPress={onShowActionable}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    height: sizes.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
