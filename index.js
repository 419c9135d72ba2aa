import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { App } from './App';
import { defineBackgroundTasks } from './src/services/backgroundTasks';
import { createServices } from './src/services/createServices';
import { createBackgroundHandlers } from './src/store/backgroundHandlers';
import { createAppStore } from './src/store/createAppStore';

const services = createServices();
const store = createAppStore(services);
const navigationRef = createNavigationContainerRef();

// A background launch mounts no view, so its tasks must be defined while this module loads.
defineBackgroundTasks(createBackgroundHandlers(store), services);

registerRootComponent(() => (
  <App services={services} store={store} navigationRef={navigationRef} />
));
