import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { changeLocationAccess, refreshLocation } from '../../store/actions/locationActions';
import { Banner } from '../../ui/Banner';
import { MapPinOffIcon } from '../../ui/icons';

const PROBLEMS = {
  undetermined: { cause: 'Thenly can’t use your location yet', actionLabel: 'Allow' },
  denied: { cause: 'Location is off for Thenly', actionLabel: 'Settings' },
  disabled: { cause: 'Location is off on this phone', actionLabel: 'Settings' },
  approximate: { cause: 'Precise location is off', actionLabel: 'Settings' },
  noFix: { cause: 'Your location can’t be found', actionLabel: 'Retry' },
};

/** Explains `problem`, ends the sentence with `consequence`, and offers the way to solve it. */
export function LocationBanner({ problem, consequence, style }) {
  const dispatch = useDispatch();
  const [isRetrying, setIsRetrying] = useState(false);
  if (problem === null) return null;

  function retryFix() {
    setIsRetrying(true);
    return dispatch(refreshLocation()).finally(() => setIsRetrying(false));
  }

  const { cause, actionLabel } = PROBLEMS[problem];
  return (
    <Banner
      icon={MapPinOffIcon}
      message={`${cause}, so ${consequence}.`}
      actionLabel={isRetrying ? 'Looking…' : actionLabel}
      onPress={problem === 'noFix' ? retryFix : () => dispatch(changeLocationAccess())}
      style={style}
    />
  );
}
