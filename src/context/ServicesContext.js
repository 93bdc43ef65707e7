import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed in. Each service is described in `services/interfaces`. */
export const useServices = () => useContext(ServicesContext);
