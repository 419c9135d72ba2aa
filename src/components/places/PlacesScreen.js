import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_GEOFENCE_COUNT } from '../../domain/places';
import { selectAccessProblem, selectMonitoredPlaces } from '../../store/selectors/placeSelectors';
import { selectPlaces } from '../../store/selectors/recordSelectors';
import { selectLocationAccess } from '../../store/slices/locationSlice';
import { MapPinIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { RecordList } from '../common/RecordList';
import { SyncBanner } from '../common/SyncBanner';
import { LocationBanner } from './LocationBanner';
import { PlaceRow } from './PlaceRow';

const EMPTY_STATE = {
  icon: MapPinIcon,
  title: 'No places yet',
  message: 'Tie a task to a shop, the office or home, and it shows up when you get there.',
};

function describeMonitoring(access, monitoredCount) {
  if (access === 'whileInUse') {
    return 'Thenly checks where you are while it is open. Allow location at all times to keep the widget up to date too.';
  }
  if (monitoredCount > MAX_GEOFENCE_COUNT) {
    return `While Thenly is closed, it notices the ${MAX_GEOFENCE_COUNT} nearest places that have open tasks.`;
  }
  return 'A task that has a place appears in Actual tasks only while you are at that place.';
}

export function PlacesScreen({ navigation }) {
  const places = useSelector(selectPlaces);
  const problem = useSelector(selectAccessProblem);
  const access = useSelector(selectLocationAccess);
  const monitoredCount = useSelector(selectMonitoredPlaces).length;

  return (
    <Screen>
      <StackHeader title="Places" onBack={() => navigation.goBack()} />
      <SyncBanner />
      <RecordList
        records={places}
        renderRow={(place, rowProps) => <PlaceRow place={place} {...rowProps} />}
        header={
          <LocationBanner
            problem={problem}
            consequence="your places are inactive"
            style={styles.banner}
          />
        }
        footnote={describeMonitoring(access, monitoredCount)}
        emptyState={EMPTY_STATE}
        addLabel="New place"
        onAdd={() => navigation.navigate('PlacePicker')}
        onEdit={({ id }) => navigation.navigate('PlacePicker', { placeId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 12 },
});
