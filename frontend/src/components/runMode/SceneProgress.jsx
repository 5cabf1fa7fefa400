import times from 'lodash/times';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import runModeStyles from '../../styles/components/runMode';
import ProgressBar from '../common/ProgressBar';

const MAX_SEGMENT_COUNT = 20;

/** One segment per scene, or a continuous bar when the segments would not fit. */
const SceneProgress = ({sceneIndex, sceneCount}) => {
  const {t} = useTranslation();
  const styles = useStyles(runModeStyles);

  if (sceneCount > MAX_SEGMENT_COUNT) {
    return (
      <ProgressBar
        label={t('adventures.sceneProgress')}
        fraction={(sceneIndex + 1) / sceneCount}
      />
    );
  }
  return (
    <View aria-hidden style={styles.progress}>
      {times(sceneCount, index => (
        <View
          key={index}
          style={[styles.segment, index <= sceneIndex && styles.reachedSegment]}
        />
      ))}
    </View>
  );
};

export default SceneProgress;
