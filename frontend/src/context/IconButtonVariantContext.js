import {createContext} from 'react';

/** Holds the default IconButton variant, which differs on top of a cover. */
const IconButtonVariantContext = createContext('secondary');

export default IconButtonVariantContext;
