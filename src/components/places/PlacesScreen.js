import { useSelector } from 'react-redux';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { selectPlaces } from '../../store/selectors/recordSelectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { MapPinIcon, PlusIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { AddButton } from '../common/AddButton';
import { FirstSyncGate } from '../common/FirstSyncGate';
import { SyncBanner } from '../common/SyncBanner';
import { PlaceList } from './PlaceList';

export function PlacesScreen({ navigation }) {
  const places = useSelector(selectPlaces);
  const { isReadOnly, guardWrite } = useWriteGuard();
  const openNewPlace = () => navigation.navigate('PlacePicker');

  return (
    <Screen>
      <StackHeader title="Places" onBack={() => navigation.goBack()} />
      <SyncBanner />
      {places.length > 0 ? (
        <>
          <PlaceList
            places={places}
            onEdit={({ id }) => navigation.navigate('PlacePicker', { placeId: id })}
          />
          <AddButton label="New place" onPress={openNewPlace} />
        </>
      ) : (
        <FirstSyncGate>
          <EmptyState
            icon={MapPinIcon}
            title="No places yet"
            message="Tie a task to a shop, the office or home, and it shows up when you get there."
          >
            <Button
              label="New place"
              icon={PlusIcon}
              isLocked={isReadOnly}
              onPress={guardWrite(openNewPlace)}
            />
          </EmptyState>
        </FirstSyncGate>
      )}
    </Screen>
  );
}
