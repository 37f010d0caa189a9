import { createContext } from 'react';

/** The height of the enclosing Screen's footer, or 0 without one. */
const FooterHeightContext = createContext(0);

export default FooterHeightContext;
