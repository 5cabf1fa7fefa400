import {useTranslation} from 'react-i18next';
import useStyles from '../../hooks/useStyles';
import sceneStyles from '../../styles/components/scenes';
import {getSceneTitle} from '../../utilities/adventures/scenes';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ReorderableList from '../common/screen/ReorderableList';
import Sheet from '../common/sheets/Sheet';
import SceneNumber from './SceneNumber';

const SceneOrderSheet = ({sceneArray, isVisible, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles(sceneStyles);
  const {scenes, moveScene, selectScene} = sceneArray;

  const getRowProps = (scene, index) => ({
    title: getSceneTitle(t, scene, index),
    leading: <SceneNumber index={index} />,
    onPress: () => {
      selectScene(index);
      onClose();
    },
  });

  return (
    <Sheet
      hasList
      isVisible={isVisible}
      onClose={onClose}
      title={t('adventures.sceneOrder')}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <AppText variant="secondary" color="textSubtle">
        {t('adventures.sceneOrderHint')}
      </AppText>
      <ReorderableList
        items={scenes}
        getRowProps={getRowProps}
        onMove={moveScene}
        containerStyle={styles.orderList}
        contentContainerStyle={styles.orderListContent}
      />
    </Sheet>
  );
};

export default SceneOrderSheet;
