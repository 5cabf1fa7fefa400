import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import BottomBar from '../common/screen/BottomBar';
import LinkedItemBar from './LinkedItemBar';

/** Omit `onPreviousScene` or `onNextScene` to disable its button. */
const RunModeFooter = ({
  adventureId,
  onPreviousScene,
  onNextScene,
  onOpenSceneList,
}) => {
  const {t} = useTranslation();

  return (
    <BottomBar>
      <View style={[layout.fullWidth, layout.stack]}>
        <LinkedItemBar adventureId={adventureId} />
        <View style={layout.wideRow}>
          <IconButton
            icon="arrow-left"
            label={t('adventures.previousScene')}
            isDisabled={!onPreviousScene}
            onPress={onPreviousScene}
          />
          <Button
            variant="secondary"
            icon="list-ol"
            label={t('adventures.scenes')}
            isCompact
            onPress={onOpenSceneList}
            style={layout.fill}
          />
          <IconButton
            icon="arrow-right"
            variant="primary"
            label={t('adventures.nextScene')}
            isDisabled={!onNextScene}
            onPress={onNextScene}
          />
        </View>
      </View>
    </BottomBar>
  );
};

export default RunModeFooter;
