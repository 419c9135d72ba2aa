import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { buyFullVersion, restorePurchase } from '../../store/actions/purchaseActions';
import { selectIsOnline } from '../../store/slices/environmentSlice';
import {
  outcomeDismissed,
  selectPurchaseActivity,
  selectPurchaseOutcome,
} from '../../store/slices/purchaseSlice';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { OUTCOME_BANNERS } from './outcomeBanners';
import { usePrice } from './usePrice';

function getBanner({ isOnline, isStoreUnavailable, activity, outcome }) {
  if (activity !== null) return undefined;
  if (!isOnline && outcome !== 'unverified') return OUTCOME_BANNERS.offline;
  return OUTCOME_BANNERS[outcome ?? (isStoreUnavailable ? 'storeUnavailable' : null)];
}

/** The Paywall's status and buttons. */
export function PurchaseControls() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const activity = useSelector(selectPurchaseActivity);
  const outcome = useSelector(selectPurchaseOutcome);
  const { price, isStoreUnavailable, reloadPrice } = usePrice();
  const banner = getBanner({ isOnline, isStoreUnavailable, activity, outcome });

  useFocusEffect(useCallback(() => () => dispatch(outcomeDismissed()), [dispatch]));

  useEffect(() => {
    if (banner) AccessibilityInfo.announceForAccessibility(banner.message);
  }, [banner]);

  function getBuyButtonProps() {
    if (activity === 'buying') return { label: 'Buying…', isLoading: true };
    if (isStoreUnavailable) return { label: 'Try again', onPress: reloadPrice };
    if (price !== null) {
      return { label: `Buy for ${price}`, onPress: () => dispatch(buyFullVersion()) };
    }
    return isOnline ? { label: 'Loading price…', isLoading: true } : { label: 'Buy' };
  }

  const isRestoring = activity === 'restoring';
  const restoreProps = { isLoading: isRestoring, onPress: () => dispatch(restorePurchase()) };

  return (
    <>
      {banner && <Banner {...banner} />}
      {outcome === 'unverified' ? (
        // The user has paid, so nothing here may suggest paying again.
        <Button label="Confirm purchase" isDisabled={!isOnline} {...restoreProps} />
      ) : (
        <>
          <Button isDisabled={!isOnline || isRestoring} {...getBuyButtonProps()} />
          <Button
            label={isRestoring ? 'Restoring…' : 'Restore purchase'}
            variant="soft"
            isDisabled={!isOnline || activity === 'buying'}
            {...restoreProps}
          />
        </>
      )}
    </>
  );
}
