import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';

/** The header of a pushed screen, or with `isModal` of a presented one. `children` are buttons. */
export function StackHeader({ title, onBack, isModal = false, children }) {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? XIcon : ChevronLeftIcon}
        label={isModal ? 'Close' : 'Back'}
        size={isModal ? 24 : 26}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingRight: 8 },
});
