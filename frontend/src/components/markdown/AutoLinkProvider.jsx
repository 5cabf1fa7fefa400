import {useMemo, useState} from 'react';
import AutoLinkContext from '../../context/AutoLinkContext';
import useLinkIndex from '../../hooks/markdown/useLinkIndex';
import useSheetState from '../../hooks/useSheetState';
import RecordPreviewSheet from './RecordPreviewSheet';

/**
 * Makes the Markdown below it interactive. `targetId` is the adventure or
 * scenario whose linked items and roles get automatic links; `excludedId` is
 * the record on screen, which does not link to itself.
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
