import { useDispatch, useSelector } from 'react-redux';

import { changeLocationAccess } from '../../store/actions/locationActions';
import { selectLocationAccess } from '../../store/slices/locationSlice';
import { NavigationIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';

const ACCESS_LABELS = {
  always: 'Always',
  whileInUse: 'While using',
  approximate: 'Approximate',
  disabled: 'Off on this phone',
  denied: 'Off',
  undetermined: 'Off',
};

export function LocationPermissionRow() {
  const dispatch = useDispatch();
  const access = useSelector(selectLocationAccess);
  return (
    <ListRow
      icon={NavigationIcon}
      label="Location"
      value={ACCESS_LABELS[access]}
      hasChevron
      onPress={() => dispatch(changeLocationAccess())}
    />
  );
}
