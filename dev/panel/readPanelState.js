import { format } from 'date-fns/format';

import { getDistance } from '../../src/domain/geo';
import { hasPosition } from '../../src/domain/places';
import { selectRegisteredGeofences } from '../../src/store/selectors/placeSelectors';
import { selectPlaces } from '../../src/store/selectors/recordSelectors';

const FAR_POSITION = { lat: 48.1372, lng: 11.5756 };

const formatInstant = (instant) => format(instant, 'EEE d MMM, HH:mm');
const appendTime = (text, instant) => (instant ? `${text} · ${formatInstant(instant)}` : text);

/** The stand-ins are mutable objects, so the panel renders from a copy of their state. */
export async function readPanelState(services, store) {
  const { billing, clock, connectivity, location, notifier, widget } = services;
  const places = selectPlaces(store.getState()).filter(hasPosition);
  const position = location.getPosition();
  const currentPlace = position && places.find((place) => getDistance(place, position) < 1);
  const snapshot = widget.getSnapshot();

  return {
    positionOptions: {
      ...Object.fromEntries(places.map((place) => [place.name, place])),
      'Far away': FAR_POSITION,
      'No signal': null,
    },
    position: currentPlace ?? position,
    geofenceCount: selectRegisteredGeofences(store.getState()).length,
    locationAccess: await location.getAccess(),
    notificationPermission: await notifier.permission(),
    isOnline: connectivity.isOnline(),
    timeLabel: formatInstant(clock.now()),
    billingOutcome: billing.isAvailable ? billing.buyResult : 'outage',
    reminderLines: notifier.listScheduled().map(({ title, at }) => appendTime(title, at)),
    widgetTitle: appendTime('Widget', snapshot.updatedAt),
    widgetLines: snapshot.tasks.map(({ title, dueAt }) => appendTime(title, dueAt)),
  };
}
