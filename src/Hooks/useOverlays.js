import { useContext } from 'react';
import { OverlayContext } from '../Context/OverlayProvider';

const useOverlays = () => useContext(OverlayContext);

export default useOverlays;
