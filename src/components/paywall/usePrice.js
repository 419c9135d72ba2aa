import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/slices/environmentSlice';

const PRICE_TIMEOUT = 15_000;

/** Asks the store for the price, and again on `reloadPrice` and when the phone reconnects. */
export function usePrice() {
  const { billing } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [reloadCount, setReloadCount] = useState(0);
  const [price, setPrice] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    const reportFailure = () => isCurrent && setHasFailed(true);
    const timer = setTimeout(reportFailure, PRICE_TIMEOUT);
    billing.getPrice().then((storePrice) => isCurrent && setPrice(storePrice), reportFailure);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      setHasFailed(false);
    };
  }, [billing, isOnline, reloadCount]);

  return {
    price,
    isStoreUnavailable: hasFailed && price === null,
    reloadPrice: () => setReloadCount(reloadCount + 1),
  };
}
