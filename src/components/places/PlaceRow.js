import { useSelector } from 'react-redux';

import { hasPosition } from '../../domain/places';
import { formatCount } from '../../domain/text';
import {
  selectAccessProblem,
  selectOpenTaskCountsByPlaceId,
} from '../../store/selectors/placeSelectors';
import { selectInsidePlaceIds } from '../../store/slices/deviceSlice';
import { Badge } from '../../ui/Badge';
import { IconDisc } from '../../ui/IconDisc';
import { MapPinIcon, MapPinOffIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';

function getBadge({ isInactive, isInside }) {
  if (isInactive) return { label: 'Inactive', tone: 'warning' };
  return isInside ? { label: 'Here', tone: 'primary' } : null;
}

/** A place with its task count and status. The remaining props are those of `ListRow`. */
export function PlaceRow({ place, hasChevron, ...rowProps }) {
  const taskCount = useSelector((state) => selectOpenTaskCountsByPlaceId(state).get(place.id));
  const isInside = useSelector((state) => selectInsidePlaceIds(state).includes(place.id));
  const isInactive = useSelector(selectAccessProblem) !== null || !hasPosition(place);

  const badge = getBadge({ isInactive, isInside });
  const usage = taskCount ? formatCount(taskCount, 'open task') : 'No open tasks';
  const caption = hasPosition(place) ? usage : `${usage}, no position`;

  return (
    <ListRow
      aria-label={[place.name, caption, badge?.label].filter(Boolean).join(', ')}
      leading={
        <IconDisc
          icon={isInactive ? MapPinOffIcon : MapPinIcon}
          tone={isInactive ? 'neutral' : 'primary'}
        />
      }
      label={place.name}
      caption={caption}
      hasChevron={hasChevron && badge === null}
      badge={badge && <Badge {...badge} />}
      {...rowProps}
    />
  );
}
