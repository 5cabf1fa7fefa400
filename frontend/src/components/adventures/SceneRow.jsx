import {useTranslation} from 'react-i18next';
import {
  getScenePreview,
  getSceneTitle,
} from '../../utilities/adventures/scenes';
import Badge from '../common/Badge';
import GroupedRow from '../common/GroupedRow';
import ListRow from '../common/ListRow';
import SceneNumber from './SceneNumber';

/** The scene at `index` of `scenes`, as a row of a virtualized list. */
const SceneRow = ({scenes, index, isCurrent, onPress}) => {
  const {t} = useTranslation();

  return (
    <GroupedRow isFirst={index === 0} isLast={index === scenes.length - 1}>
      <ListRow
        title={getSceneTitle(t, scenes[index], index)}
        subtitle={getScenePreview(scenes[index])}
        leading={<SceneNumber index={index} isCurrent={isCurrent} />}
        trailing={
          isCurrent && (
            <Badge tone="accent" label={t('adventures.currentScene')} />
          )
        }
        hasChevron={!isCurrent}
        onPress={onPress}
      />
    </GroupedRow>
  );
};

export default SceneRow;
