import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { loadApp } from '../src/store/actions/appActions';
import { startSession } from '../src/store/actions/sessionActions';
import { createAppStore } from '../src/store/createAppStore';
import { selectAccountId } from '../src/store/slices/sessionSlice';
import { emulatePhoneInputs } from './emulatePhoneInputs';
import { emulateTextScale } from './emulateTextScale';
import { DevPanel } from './panel/DevPanel';
import { createPreviewServices } from './services/createPreviewServices';

/** A browser driver sets `previewOptions` before the page loads, and then uses `preview`. */
async function startPreview({ session, ...options }) {
  const services = await createPreviewServices(options);
  const store = createAppStore(services);
  const navigationRef = createNavigationContainerRef();
  const setTextScale = emulateTextScale();

  store.dispatch(loadApp());
  if (session && selectAccountId(store.getState()) === null) {
    await store.dispatch(startSession(session));
  }

  registerRootComponent(() => (
    <>
      <App services={services} store={store} navigationRef={navigationRef} />
      <DevPanel services={services} store={store} />
    </>
  ));
  globalThis.preview = { services, store, navigation: navigationRef, setTextScale };
}

emulatePhoneInputs();
startPreview({ apiUrl: process.env.EXPO_PUBLIC_API_URL, ...globalThis.previewOptions });
