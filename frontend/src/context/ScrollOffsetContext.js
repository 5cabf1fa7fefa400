import noop from 'lodash/noop';
import {createContext} from 'react';

/** Holds the callback to which a screen's main list reports its offset. */
const ScrollOffsetContext = createContext(noop);

export default ScrollOffsetContext;
