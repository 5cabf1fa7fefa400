import {useTranslation} from 'react-i18next';
import useSceneArray from '../../hooks/adventures/useSceneArray';
import useDraftResult from '../../hooks/drafts/useDraftResult';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';
import SceneEditor from '../adventures/SceneEditor';
import TextField from '../common/forms/TextField';
import DraftResultSheet from './DraftResultSheet';

const AdventureDraftSheet = ({
  draft,
  source,
  onTryAgain,
  onFinished,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const draftResult = useDraftResult({draft, source, onTryAgain, onFinished});
  const sceneArray = useSceneArray(draftResult.form);
  const {control} = draftResult.form;

  return (
    <DraftResultSheet draftResult={draftResult} {...sheetProps}>
      <TextField
        control={control}
        name="title"
        label={t('adventures.fields.title')}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
      />
      <TextField
        control={control}
        name="summary"
        label={t('adventures.fields.summary')}
        multiline
      />
      <SceneEditor sceneArray={sceneArray} />
    </DraftResultSheet>
  );
};

export default AdventureDraftSheet;
