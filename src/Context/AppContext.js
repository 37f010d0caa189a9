import { createContext } from 'react';

/** Holds `{ device, controllers }`. */
export default createContext(null);
