import { useContext } from 'react';
import AppContext from '../Context/AppContext';

const useDevice = () => useContext(AppContext).device;

export default useDevice;
