import { createContext } from 'react';

/** Holds `{ setOverlay, removeOverlay }`. */
const OverlayContext = createContext(null);

export default OverlayContext;
