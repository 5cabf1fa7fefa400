import {useTranslation} from 'react-i18next';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import DraftSheet from './DraftSheet';

/**
 * A BottomBar button with the DraftSheet of `record`. It stays enabled offline,
 * where an unsaved draft can still be read.
 */
const DraftButton = ({entityType, record}) => {
  const {t} = useTranslation();
  const {openSheet, sheetProps} = useSheetState();

  return (
    <>
      <Button
        variant="secondary"
        icon="wand-magic-sparkles"
        iconColor="highlight"
        label={t('common.aiDraft')}
        onPress={openSheet}
        style={layout.grow}
      />
      <DraftSheet source={{entityType, record}} {...sheetProps} />
    </>
  );
};

export default DraftButton;
