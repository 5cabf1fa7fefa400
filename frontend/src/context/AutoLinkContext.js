import {createContext} from 'react';

/** `{linkIndex, excludedId, openPreview}` below an AutoLinkProvider, otherwise null. */
const AutoLinkContext = createContext(null);

export default AutoLinkContext;
