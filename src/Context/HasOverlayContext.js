import { createContext } from 'react';

/** Whether any sheet, dialog or task is open. */
const HasOverlayContext = createContext(false);

export default HasOverlayContext;
