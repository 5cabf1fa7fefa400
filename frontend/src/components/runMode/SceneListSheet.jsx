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
  onEditScene,
  isVisible,
  onClose,
}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  const selectScene = index => {
    onClose();
    onSelectScene(index);
  };

  const editScene = () => {
    onClose();
    onEditScene();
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
