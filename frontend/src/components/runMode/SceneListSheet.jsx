import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import SceneRow from '../adventures/SceneRow';
import Button from '../common/Button';
import Sheet from '../common/sheets/Sheet';

const SceneListSheet = ({
  adventure,
  sceneIndex,
  onSelectScene,
  isVisible,
  onClose,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const selectScene = index => {
    onClose();
    onSelectScene(index);
  };

  const editScene = () => {
    onClose();
    navigation.push('AdventureEditor', {adventureId: adventure.id, sceneIndex});
  };

  return (
    <Sheet
      hasList
      isVisible={isVisible}
      onClose={onClose}
      title={adventure.title}
      footer={
        <Button
          variant="secondary"
          icon="pen"
          label={t('adventures.editScene')}
          isDisabled={isOffline}
          onPress={editScene}
        />
      }>
      <FlashList
        data={adventure.scenes}
        initialScrollIndex={sceneIndex}
        renderItem={({index}) => (
          <SceneRow
            scenes={adventure.scenes}
            index={index}
            isCurrent={index === sceneIndex}
            onPress={() => selectScene(index)}
          />
        )}
      />
    </Sheet>
  );
};

export default SceneListSheet;
