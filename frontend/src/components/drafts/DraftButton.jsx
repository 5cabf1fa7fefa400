import {useTranslation} from 'react-i18next';
import layout from '../../styles/base/layout';
import Button from '../common/Button';

/** Opens a DraftSheet from a BottomBar, offline too, to show a waiting draft. */
const DraftButton = ({onPress}) => {
  const {t} = useTranslation();

  return (
    <Button
      variant="secondary"
      icon="wand-magic-sparkles"
      iconColor="highlight"
      label={t('common.aiDraft')}
      onPress={onPress}
      style={layout.grow}
    />
  );
};

export default DraftButton;
