import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useStyles from '../../hooks/useStyles';
import sceneStyles from '../../styles/components/scenes';
import {getSceneTitle} from '../../utilities/adventures/scenes';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const SceneTab = ({control, index, isSelected, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles(sceneStyles);
  const typedTitle = useWatch({control, name: `scenes.${index}.title`});
  const title = getSceneTitle(t, {title: typedTitle ?? ''}, index);

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}>
      <AppText variant="subheading" color={isSelected ? 'accent' : 'textHint'}>
        {index + 1}
      </AppText>
      <AppText
        variant="chip"
        color={isSelected ? 'text' : 'textSubtle'}
        numberOfLines={2}>
        {title}
      </AppText>
    </Touchable>
  );
};

export default SceneTab;
