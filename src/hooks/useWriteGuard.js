import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { checkWriteAccess } from '../store/actions/writeActions';
import { selectIsReadOnly } from '../store/selectors/accountSelectors';

/**
 * For controls that begin an edit. Pass `isReadOnly` as their `isLocked`, and wrap their handler in
 * `guardWrite`, which opens the Paywall instead of running it once the trial has ended.
 */
export function useWriteGuard() {
  const dispatch = useDispatch();
  const isReadOnly = useSelector(selectIsReadOnly);
  const guardWrite = useCallback(
    (handler) =>
      (...handlerArguments) =>
        dispatch(checkWriteAccess()) ? handler(...handlerArguments) : undefined,
    [dispatch],
  );
  return { isReadOnly, guardWrite };
}
