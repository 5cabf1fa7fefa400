import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import layout from '../../styles/base/layout';
import Button from '../common/Button';

const HOLD_DURATION_MS = 800;

/** Blocks every way back from the screen except a long press on this button. */
const HoldToLeaveButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isLocked, setIsLocked] = useState(true);
  const [hasHint, setHasHint] = useState(false);
  const label = hasHint
    ? t('playerView.holdHint')
    : t('playerView.holdToLeave');
  const showHint = () => setHasHint(true);

  usePreventRemove(isLocked, showHint);
  // An effect, so that usePreventRemove has released the screen by then.
  useEffect(() => {
    if (!isLocked) {
      navigation.goBack();
    }
  }, [isLocked, navigation]);

  return (
    <Button
      variant="secondary"
      icon="lock"
      label={label}
      delayLongPress={HOLD_DURATION_MS}
      onPress={showHint}
      onLongPress={() => setIsLocked(false)}
      accessibilityActions={[{name: 'longpress', label}]}
      onAccessibilityAction={() => setIsLocked(false)}
      style={layout.grow}
    />
  );
};

export default HoldToLeaveButton;
