import {useContext} from 'react';
import DeviceServicesContext from '../context/DeviceServicesContext';

const useDeviceServices = () => useContext(DeviceServicesContext);

export default useDeviceServices;
