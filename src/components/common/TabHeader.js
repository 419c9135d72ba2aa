import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectProjects } from '../../store/selectors/recordSelectors';
import { IconButton } from '../../ui/IconButton';
import { SearchIcon } from '../../ui/icons';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SyncBanner } from './SyncBanner';

/** The title, search button and sync status of the three planning tabs. `children` are more buttons. */
export function TabHeader({ title, subtitle, children }) {
  const navigation = useNavigation();
  const hasProjects = useSelector((state) => selectProjects(state).length > 0);
  return (
    <>
      <ScreenHeader title={title} subtitle={subtitle}>
        {children}
        {hasProjects && (
          <IconButton
            icon={SearchIcon}
            label="Search"
            size={20}
            isRaised
            onPress={() => navigation.navigate('Search')}
          />
        )}
      </ScreenHeader>
      <SyncBanner />
    </>
  );
}
