import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export function createOrientation() {
  return {
    setLandscapeAllowed: (isAllowed) =>
      lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
  };
}
