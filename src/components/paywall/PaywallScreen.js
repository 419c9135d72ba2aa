import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { selectEntitlement } from '../../store/selectors/accountSelectors';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { XIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { sizes } from '../../ui/theme';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { PaywallOffer } from './PaywallOffer';
import { PurchaseControls } from './PurchaseControls';
import { PurchaseSuccess } from './PurchaseSuccess';

export function PaywallScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isPurchased = useSelector(selectEntitlement) === 'purchased';
  const closePaywall = () => navigation.goBack();
  // At large text sizes, a fixed footer would leave no room for the offer.
  const isFooterScrolled = useIsTextLarge() && !isPurchased;

  const footer = (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 16) }]}>
      {isPurchased ? <Button label="Continue" onPress={closePaywall} /> : <PurchaseControls />}
    </View>
  );

  return (
    <Screen>
      <IconButton
        icon={XIcon}
        label="Close"
        color="textMuted"
        size={24}
        onPress={closePaywall}
        style={styles.closeButton}
      />
      {isPurchased ? <PurchaseSuccess /> : <PaywallOffer footer={isFooterScrolled && footer} />}
      {!isFooterScrolled && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end', marginRight: 6 },
  footer: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingTop: 8,
    paddingHorizontal: sizes.screenMargin,
    gap: 10,
  },
});
