import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/screen/ScreenHeader';
import SearchButton from '../common/screen/SearchButton';
import DiceSheet from '../dice/DiceSheet';
import SceneProgress from './SceneProgress';

const RunModeHeader = ({sceneIndex, sceneCount}) => {
  const {t} = useTranslation();
  const diceSheet = useSheetState();

  return (
    <>
      <ScreenHeader
        isModal
        titleElement={
          <AppText aria-live="polite" variant="label" color="textSubtle">
            {t('adventures.scenePosition', {
              sceneNumber: sceneIndex + 1,
              sceneCount,
            })}
          </AppText>
        }>
        <IconButton
          icon="dice-d20"
          label={t('dice.title')}
          onPress={diceSheet.openSheet}
        />
        <SearchButton />
      </ScreenHeader>
      <View style={layout.toolbar}>
        <SceneProgress sceneIndex={sceneIndex} sceneCount={sceneCount} />
      </View>
      <DiceSheet {...diceSheet.sheetProps} />
    </>
  );
};

export default RunModeHeader;
