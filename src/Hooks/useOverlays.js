import { useContext } from 'react';
import OverlayContext from '../Context/OverlayContext';

const useOverlays = () => useContext(OverlayContext);

export default useOverlays;
