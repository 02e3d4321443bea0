import { createContext, useContext } from 'react';

/** What the app needs from a phone. native/index.js lists the services, and each file there defines one. */
export const ServicesContext = createContext();

export const useServices = () => useContext(ServicesContext);
