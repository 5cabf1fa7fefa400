import {useState} from 'react';
import usePreference from '../../hooks/usePreference';
import createId from '../../utilities/createId';
import AdventureDraftSheet from './AdventureDraftSheet';
import DraftRequestSheet from './DraftRequestSheet';
import LibraryItemDraftSheet from './LibraryItemDraftSheet';

/**
 * Requests an AI draft and shows it for editing. `source` is the
 * `{entityType, record}` on screen, if any.
 *
 * A draft counts against the daily limit, so it stays on the device until the
 * user saves or discards it, also when the sheet or the app is closed.
 */
const DraftSheet = ({isVisible, onClose, source}) => {
  const [draft, setDraft] = usePreference(
    `draft:${source?.record.id ?? 'home'}`,
    null,
  );
  const [isRetrying, setIsRetrying] = useState(false);
  const isResultShown = draft !== null && !isRetrying;
  const ResultSheet =
    draft?.kind === 'adventure' ? AdventureDraftSheet : LibraryItemDraftSheet;

  const storeDraft = (kind, values) => {
    setDraft({kind, values, recordId: createId(), linkId: createId()});
    setIsRetrying(false);
  };

  const removeDraft = () => {
    onClose();
    setDraft(null);
  };

  return (
    <>
      <DraftRequestSheet
        isVisible={isVisible && !isResultShown}
        onClose={onClose}
        source={source}
        onGenerated={storeDraft}
        onShowDraft={draft && (() => setIsRetrying(false))}
      />
      {draft && (
        <ResultSheet
          key={draft.recordId}
          isVisible={isVisible && isResultShown}
          onClose={onClose}
          draft={draft}
          source={source}
          onTryAgain={() => setIsRetrying(true)}
          onFinished={removeDraft}
        />
      )}
    </>
  );
};

export default DraftSheet;
