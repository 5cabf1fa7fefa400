import {useMemo, useState} from 'react';
import AutoLinkContext from '../../context/AutoLinkContext';
import useLinkIndex from '../../hooks/markdown/useLinkIndex';
import useSheetState from '../../hooks/useSheetState';
import RecordPreviewSheet from './RecordPreviewSheet';

/**
 * Makes dice notation and web links in the Markdown below it tappable. With a
 * `targetId`, the linked items and roles of that adventure or scenario get
 * automatic links, except for `excludedId`, the record on screen.
 */
const AutoLinkProvider = ({targetId, excludedId, children}) => {
  const linkIndex = useLinkIndex(targetId);
  const {openSheet, sheetProps} = useSheetState();
  const [previewReference, setPreviewReference] = useState(null);

  const autoLinks = useMemo(
    () => ({
      linkIndex,
      excludedId,
      openPreview: (entityType, recordId) => {
        setPreviewReference({entityType, recordId});
        openSheet();
      },
    }),
    [excludedId, linkIndex, openSheet],
  );

  return (
    <>
      <AutoLinkContext value={autoLinks}>{children}</AutoLinkContext>
      {previewReference && (
        <RecordPreviewSheet {...previewReference} {...sheetProps} />
      )}
    </>
  );
};

export default AutoLinkProvider;
