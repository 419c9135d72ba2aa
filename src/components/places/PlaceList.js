import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { MAX_GEOFENCE_COUNT } from '../../domain/places';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { selectAccessProblem, selectMonitoredPlaces } from '../../store/selectors/placeSelectors';
import { selectLocationAccess } from '../../store/slices/locationSlice';
import { AppText } from '../../ui/AppText';
import { CardSegment } from '../../ui/Card';
import { sizes } from '../../ui/theme';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { LocationBanner } from './LocationBanner';
import { PlaceRow } from './PlaceRow';

function describeMonitoring(access, monitoredCount) {
  if (access === 'whileInUse') {
    return 'Thenly checks where you are while it is open. Allow location at all times to keep the widget up to date too.';
  }
  if (monitoredCount > MAX_GEOFENCE_COUNT) {
    return `While Thenly is closed, it notices the ${MAX_GEOFENCE_COUNT} nearest places that have open tasks.`;
  }
  return 'A task that has a place appears in Actual tasks only while you are at that place.';
}

function Header() {
  const problem = useSelector(selectAccessProblem);
  return (
    <LocationBanner
      problem={problem}
      consequence="your places are inactive"
      style={styles.banner}
    />
  );
}

function Footer() {
  const access = useSelector(selectLocationAccess);
  const monitoredCount = useSelector(selectMonitoredPlaces).length;
  return (
    <AppText variant="caption" color="textMuted" style={styles.footer}>
      {describeMonitoring(access, monitoredCount)}
    </AppText>
  );
}

export function PlaceList({ places, onEdit }) {
  const insets = useSafeAreaInsets();
  const { isReadOnly, guardWrite } = useWriteGuard();

  function renderRow({ item: place, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === places.length - 1}>
        <PlaceRow
          place={place}
          hasChevron={!isReadOnly}
          onPress={guardWrite(() => onEdit(place))}
          style={styles.row}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={Header}
      ListFooterComponent={Footer}
      contentContainerStyle={{
        paddingTop: 6,
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE,
      }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 12 },
  row: { minHeight: 64 },
  footer: { paddingTop: 14, paddingHorizontal: 8 },
});
