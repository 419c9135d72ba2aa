import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { restorePurchase } from '../../store/actions/purchaseActions';
import { selectEntitlement } from '../../store/selectors/accountSelectors';
import { noticeShown } from '../../store/slices/noticeSlice';
import {
  outcomeDismissed,
  selectPurchaseActivity,
  selectUnsettledOutcome,
} from '../../store/slices/purchaseSlice';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CircleCheckIcon } from '../../ui/icons';
import { radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { createThemedStyles, useColors } from '../../ui/useTheme';
import { OUTCOME_BANNERS } from '../paywall/outcomeBanners';
import { useRemainingTrialDays } from '../paywall/useRemainingTrialDays';

function PurchasedCard() {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <View style={[styles.text, styles.purchasedText]}>
        <AppText variant="button">Full version</AppText>
        <AppText variant="captionStrong" color="primary">
          Unlocked on all your devices
        </AppText>
      </View>
      <CircleCheckIcon size={26} color={colors.primary} />
    </View>
  );
}

function TrialCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  const remainingDays = useRemainingTrialDays();
  const isRestoring = useSelector(selectPurchaseActivity) === 'restoring';
  const title =
    remainingDays > 0
      ? `${formatCount(remainingDays, 'day')} left in your trial`
      : 'Your trial has ended';

  async function handleRestore() {
    const outcome = await dispatch(restorePurchase());
    dispatch(outcomeDismissed());
    if (outcome === 'purchased') {
      dispatch(noticeShown({ kind: 'success', message: 'Purchase restored' }));
    } else if (outcome !== null && outcome !== 'cancelled') {
      dispatch(noticeShown({ kind: 'error', message: OUTCOME_BANNERS[outcome].message }));
    }
  }

  return (
    <View style={[styles.card, isStacked && styles.stackedCard]}>
      <View style={styles.text}>
        <AppText variant="button" style={styles.trialTitle}>
          {title}
        </AppText>
        {remainingDays === 0 && (
          <AppText variant="caption" color="textMuted">
            Your plans are read-only
          </AppText>
        )}
        <Touchable aria-busy={isRestoring} onPress={handleRestore} style={styles.restoreButton}>
          <AppText variant="captionStrong" color="primary">
            {isRestoring ? 'Restoring…' : 'Restore purchase'}
          </AppText>
        </Touchable>
      </View>
      <Button
        label="Buy"
        isCompact
        onPress={() => navigation.navigate('Paywall')}
        style={[styles.buyButton, isStacked && styles.stackedButton]}
      />
    </View>
  );
}

export function EntitlementCard() {
  const isPurchased = useSelector(selectEntitlement) === 'purchased';
  const unsettledOutcome = useSelector(selectUnsettledOutcome);
  if (isPurchased) return <PurchasedCard />;
  return (
    <>
      <TrialCard />
      {unsettledOutcome && <Banner {...OUTCOME_BANNERS[unsettledOutcome]} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.card,
    backgroundColor: colors.primarySoft,
  },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  purchasedText: { paddingVertical: 18 },
  trialTitle: { paddingTop: 18 },
  // The target is taller than its text, and reaches up over the line above.
  restoreButton: {
    minHeight: sizes.touchTarget,
    marginTop: -8,
    paddingTop: 8,
    paddingBottom: 18,
    alignSelf: 'flex-start',
  },
  buyButton: { marginVertical: 16 },
  stackedButton: { marginTop: 0 },
}));
