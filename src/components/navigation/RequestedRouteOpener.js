import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { requestedRouteOpened, selectRequestedRoute } from '../../store/slices/navigationSlice';

/** Opens the screen that the store requests, once the navigator has that screen. */
export function RequestedRouteOpener({ navigationRef, routeNames }) {
  const dispatch = useDispatch();
  const { dismissAll } = useBottomSheetModal();
  const route = useSelector(selectRequestedRoute);

  useEffect(() => {
    if (route === null || !routeNames.includes(route.name)) return;
    // Sheets are drawn above every screen.
    dismissAll();
    navigationRef.navigate(route.name, route.params);
    dispatch(requestedRouteOpened());
  }, [dismissAll, dispatch, navigationRef, route, routeNames]);

  return null;
}
