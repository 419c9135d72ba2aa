import { useDispatch, useStore } from 'react-redux';

import { useDialogs } from '../../hooks/useDialogs';
import {
  claimBackgroundAccessOffer,
  requestBackgroundAccess,
  requestLocationAccess,
} from '../../store/actions/locationActions';
import { selectLocationAccess } from '../../store/slices/locationSlice';

/** Each offer explains a permission and then shows the system's prompt, unless that is answered. */
export function useLocationOffers() {
  const dispatch = useDispatch();
  const store = useStore();
  const { requestConfirmation } = useDialogs();

  async function offerForegroundAccess() {
    if (selectLocationAccess(store.getState()) !== 'undetermined') return;
    const isAccepted = await requestConfirmation({
      title: 'Use your location?',
      message:
        'Thenly lists a task while you are at its place. Only the places you save are synced; where you go stays on this phone.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await dispatch(requestLocationAccess());
  }

  async function offerBackgroundAccess() {
    if (!dispatch(claimBackgroundAccessOffer())) return;
    const isAccepted = await requestConfirmation({
      title: 'Keep the widget up to date?',
      message:
        'With location allowed at all times, Thenly notices when you reach or leave a place even while the app is closed. Otherwise it checks when you open it.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await dispatch(requestBackgroundAccess());
  }

  return { offerForegroundAccess, offerBackgroundAccess };
}
