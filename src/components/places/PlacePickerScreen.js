import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import { DEFAULT_RADIUS_M, UNSET_POSITION } from '../../domain/places';
import { placeNameSchema } from '../../domain/validation';
import { useDialogs } from '../../hooks/useDialogs';
import { createPlace, updatePlace } from '../../store/actions/placeActions';
import { selectPlacesById } from '../../store/selectors/recordSelectors';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { DeletePlaceButton } from './DeletePlaceButton';
import { PickerMap } from './PickerMap';
import { PlaceForm, useFormBottomInset } from './PlaceForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useLocationOffers } from './useLocationOffers';
import { usePin } from './usePin';

const PLACE_SCHEMA = object({ name: placeNameSchema });

const NO_POSITION_QUESTION = {
  title: 'Save without a position?',
  message: 'The place stays inactive, and its tasks stay hidden, until you set where it is.',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Keep editing',
};

/** Edits the place `placeId`, or creates one and ties the task `taskId` to it. */
export function PlacePickerScreen({ navigation, route: { params: { placeId, taskId } = {} } }) {
  const dispatch = useDispatch();
  const bottomInset = useFormBottomInset();
  const { requestConfirmation } = useDialogs();
  const { offerForegroundAccess, offerBackgroundAccess } = useLocationOffers();
  // A place that another device deletes meanwhile is saved as a new one.
  const place = useSelector(selectPlacesById).get(placeId);
  const isSavedRef = useRef(false);

  const [initialValues] = useState({
    name: place?.name ?? '',
    radiusM: place?.radiusM ?? DEFAULT_RADIUS_M,
  });
  const form = useFormik({ initialValues, validationSchema: PLACE_SCHEMA, onSubmit: savePlace });
  const pin = usePin(place, form.values.radiusM);
  const isPinMoved = pin.source === 'map' || pin.source === 'device';
  const leaveScreen = useLeaveGuard(form.dirty || isPinMoved);

  const offerAccess = useEffectEvent(offerForegroundAccess);
  useEffect(() => {
    offerAccess();
  }, []);

  function writePlace(fields) {
    if (!place) {
      return dispatch(createPlace({ ...fields, ...(pin.position ?? UNSET_POSITION) }, taskId));
    }
    // Fields that the user left alone may have been changed on another device.
    const changes = Object.entries(fields).filter(([key, value]) => value !== initialValues[key]);
    const position = isPinMoved ? pin.position : null;
    return dispatch(updatePlace(place.id, { ...Object.fromEntries(changes), ...position }));
  }

  async function savePlace({ name, radiusM }) {
    if (pin.position === null && !(await requestConfirmation(NO_POSITION_QUESTION))) return;
    // The button can be pressed again while the screen closes.
    if (isSavedRef.current || !writePlace({ name: placeNameSchema.cast(name), radiusM })) return;
    isSavedRef.current = true;
    leaveScreen();
    if (pin.position !== null) await offerBackgroundAccess();
  }

  return (
    <Screen>
      <StackHeader
        title={placeId ? 'Edit place' : 'New place'}
        isModal
        onBack={() => navigation.goBack()}
      >
        {place && <DeletePlaceButton place={place} onDeleted={leaveScreen} />}
      </StackHeader>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.content}
      >
        <PickerMap pin={pin} radiusM={form.values.radiusM} />
        <PlaceForm form={form} onRadiusChangeEnd={pin.frameRadius} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
