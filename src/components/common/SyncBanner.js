import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { synchronize } from '../../store/actions/appActions';
import { selectIsReadOnly, selectSyncStatus } from '../../store/selectors/accountSelectors';
import { paywallRequested } from '../../store/slices/navigationSlice';
import { Banner } from '../../ui/Banner';
import { CloudOffIcon, LockIcon, RefreshCwIcon } from '../../ui/icons';
import { sizes } from '../../ui/theme';

// Most syncs end sooner, and a banner that came and went with each edit would move the list.
const SYNCING_BANNER_DELAY = 1500;

function SyncingBanner() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SYNCING_BANNER_DELAY);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return <Banner icon={RefreshCwIcon} tone="primary" message="Syncing…" style={styles.banner} />;
}

/** Shows the sync status or read-only mode, and nothing when all is well. */
export function SyncBanner() {
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus);
  const isReadOnly = useSelector(selectIsReadOnly);

  if (isReadOnly) {
    return (
      <Banner
        icon={LockIcon}
        tone="primary"
        message="Your trial has ended. Your plans are read-only."
        actionLabel="Unlock"
        onPress={() => dispatch(paywallRequested())}
        style={styles.banner}
      />
    );
  }
  if (syncStatus === 'offline') {
    return (
      <Banner
        icon={CloudOffIcon}
        message="Offline. Changes are saved on this phone."
        style={styles.banner}
      />
    );
  }
  if (syncStatus === 'retrying') {
    return (
      <Banner
        icon={RefreshCwIcon}
        message="Syncing… No answer yet. Changes are saved on this phone."
        actionLabel="Retry"
        onPress={() => dispatch(synchronize())}
        style={styles.banner}
      />
    );
  }
  return syncStatus === 'syncing' ? <SyncingBanner /> : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: sizes.screenMargin, marginVertical: 4 },
});
