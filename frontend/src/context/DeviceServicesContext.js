import {createContext} from 'react';

/** Holds the `deviceServices` that the entry point passed to `App`. */
const DeviceServicesContext = createContext(null);

export default DeviceServicesContext;
