import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { updateTask } from '../../store/actions/taskActions';
import { selectPlaces } from '../../store/selectors/recordSelectors';
import { selectTaskView } from '../../store/selectors/viewSelectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconDisc } from '../../ui/IconDisc';
import { CheckIcon, MapIcon, PlusIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useColors } from '../../ui/useTheme';
import { PlaceRow } from './PlaceRow';
import { useLocationOffers } from './useLocationOffers';

export function PlaceChoiceSheet({ taskId, onClose }) {
  const colors = useColors();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const places = useSelector(selectPlaces);
  const chosenPlaceId = useSelector((state) => selectTaskView(state, taskId)?.place?.id ?? null);
  const { offerForegroundAccess, offerBackgroundAccess } = useLocationOffers();

  async function choosePlace(placeId) {
    onClose();
    if (!dispatch(updateTask(taskId, { placeId })) || placeId === null) return;
    await offerForegroundAccess();
    await offerBackgroundAccess();
  }

  function openPicker() {
    onClose();
    navigation.navigate('PlacePicker', { taskId });
  }

  function getChoiceProps(placeId) {
    const isChosen = placeId === chosenPlaceId;
    return {
      role: 'radio',
      'aria-checked': isChosen,
      trailing: isChosen && <CheckIcon size={20} color={colors.primary} />,
      onPress: () => choosePlace(placeId),
      style: styles.row,
    };
  }

  return (
    <Sheet title="Place" onClose={onClose}>
      <AppText color="textMuted">
        A task that has a place appears in Actual tasks only while you are at that place.
      </AppText>
      <View role="radiogroup">
        <ListRow
          leading={<IconDisc icon={MapIcon} tone="neutral" />}
          label="Anywhere"
          {...getChoiceProps(null)}
        />
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} {...getChoiceProps(place.id)} />
        ))}
      </View>
      <Button label="New place" icon={PlusIcon} variant="soft" onPress={openPicker} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: 0 },
});
