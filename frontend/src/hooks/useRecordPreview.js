import {useContext} from 'react';
import AutoLinkContext from '../context/AutoLinkContext';

/** Returns `openPreview(entityType, id)` of the enclosing AutoLinkProvider. */
const useRecordPreview = () => useContext(AutoLinkContext).openPreview;

export default useRecordPreview;
