import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The device services that the entry point handed to the app. */
export function useServices() {
  return use(ServicesContext);
}
