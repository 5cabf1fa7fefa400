import noop from 'lodash/noop';
import {createContext} from 'react';

/** Holds the setter through which a focused field claims the formatting bar. */
const FormattingContext = createContext(noop);

export default FormattingContext;
