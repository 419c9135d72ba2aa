import { CircleAlertIcon, CloudOffIcon, HourglassIcon, InfoIcon } from '../../ui/icons';

/** The banner of each outcome that leaves the full version locked. */
export const OUTCOME_BANNERS = {
  cancelled: { icon: InfoIcon, tone: 'neutral', message: 'Cancelled. You have not been charged.' },
  pending: {
    icon: HourglassIcon,
    tone: 'warning',
    message: 'Your payment is waiting for approval. Thenly unlocks as soon as it goes through.',
  },
  unverified: {
    icon: HourglassIcon,
    tone: 'warning',
    message: 'Your purchase is safe, but we could not confirm it yet. Try again in a moment.',
  },
  failed: {
    icon: CircleAlertIcon,
    tone: 'danger',
    message: 'The purchase did not go through. Check your payment method and try again.',
  },
  notOwned: {
    icon: InfoIcon,
    tone: 'neutral',
    message: 'No purchase to restore. Check that this phone uses the store account that paid.',
  },
  storeUnavailable: {
    icon: CircleAlertIcon,
    tone: 'danger',
    message: 'The store is not available right now. Try again in a moment.',
  },
  offline: {
    icon: CloudOffIcon,
    tone: 'warning',
    message: 'You are offline. Connect to buy or restore the full version.',
  },
  inUse: {
    icon: CircleAlertIcon,
    tone: 'danger',
    message: 'This purchase belongs to another Thenly account. Sign in to that account to use it.',
  },
  invalid: {
    icon: CircleAlertIcon,
    tone: 'danger',
    message: 'The store did not confirm this purchase. It may have been refunded.',
  },
};
