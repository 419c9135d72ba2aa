import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { loadApp } from '../../store/actions/appActions';
import { selectSessionStatus } from '../../store/slices/sessionSlice';
import { useColors, useIsDark } from '../../ui/useTheme';
import { FailureScreen } from '../common/FailureScreen';
import { NoticeToast } from '../common/NoticeToast';
import { DialogProvider } from '../context/DialogProvider';
import { RequestedRouteOpener } from './RequestedRouteOpener';
import { RootNavigator } from './RootNavigator';

function useNavigationTheme() {
  const colors = useColors();
  const isDark = useIsDark();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}

export function AppNavigation({ navigationRef }) {
  const dispatch = useDispatch();
  const { orientation } = useServices();
  const theme = useNavigationTheme();
  const status = useSelector(selectSessionStatus);
  const [routeNames, setRouteNames] = useState([]);

  function handleStateChange() {
    setRouteNames(navigationRef.getRootState().routeNames);
    orientation.setLandscapeAllowed(navigationRef.getCurrentRoute().name === 'Project');
  }

  if (status === 'loading') return null;
  if (status === 'loadFailed') {
    return (
      <FailureScreen
        title="Your plans could not be opened"
        message="Nothing has been changed. Check that Thenly is up to date and that this phone has free storage."
        actionLabel="Try again"
        onAction={() => dispatch(loadApp())}
      />
    );
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <DialogProvider>
        <RootNavigator />
        <RequestedRouteOpener navigationRef={navigationRef} routeNames={routeNames} />
      </DialogProvider>
      <NoticeToast />
    </NavigationContainer>
  );
}
