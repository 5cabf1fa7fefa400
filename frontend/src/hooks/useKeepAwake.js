import {useEffect} from 'react';
import useDeviceServices from './useDeviceServices';

// The native flag is global, and one awake screen can open over another.
let mountedScreenCount = 0;

/** Keeps the display on while the calling screen is mounted. */
const useKeepAwake = () => {
  const deviceServices = useDeviceServices();
  useEffect(() => {
    mountedScreenCount += 1;
    deviceServices.activateKeepAwake();
    return () => {
      mountedScreenCount -= 1;
      if (mountedScreenCount === 0) {
        deviceServices.deactivateKeepAwake();
      }
    };
  }, [deviceServices]);
};

export default useKeepAwake;
