import {useTranslation} from 'react-i18next';
import useDraftResult from '../../hooks/drafts/useDraftResult';
import {shouldLinkToSource} from '../../utilities/drafts/draftSource';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';
import TextField from '../common/forms/TextField';
import Notice from '../common/Notice';
import ItemTagsField from '../library/ItemTagsField';
import DraftResultSheet from './DraftResultSheet';

const LibraryItemDraftSheet = ({
  draft,
  source,
  onTryAgain,
  onFinished,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const draftResult = useDraftResult({draft, source, onTryAgain, onFinished});
  const {control} = draftResult.form;

  return (
    <DraftResultSheet draftResult={draftResult} {...sheetProps}>
      {shouldLinkToSource(source, draft.kind) && (
        <Notice
          tone="neutral"
          icon="link"
          message={t('drafts.linkNote', {title: source.record.title})}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('library.editor.name')}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
      />
      <TextField
        control={control}
        name="body"
        label={t('library.editor.description')}
        multiline
      />
      <ItemTagsField
        control={control}
        name="tags"
        label={t('library.editor.tags')}
      />
    </DraftResultSheet>
  );
};

export default LibraryItemDraftSheet;
