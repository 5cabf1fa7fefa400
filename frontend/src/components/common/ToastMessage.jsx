import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import feedbackStyles from '../../styles/components/feedback';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

const TONE_ICONS = {
  success: {name: 'circle-check', color: 'success'},
  error: {name: 'circle-exclamation', color: 'error'},
  dice: {name: 'dice-d20', color: 'highlight', size: 22},
};

const ToastMessage = ({tone, message, actionLabel, onAction, onDismiss}) => {
  const styles = useStyles(feedbackStyles);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const runAction = () => {
    onDismiss();
    onAction();
  };

  return (
    <View style={styles.toast}>
      <Icon {...TONE_ICONS[tone]} />
      <AppText
        variant={tone === 'dice' ? 'rowTitle' : 'secondary'}
        style={layout.shrink}>
        {message}
      </AppText>
      {onAction && <LinkButton label={actionLabel} onPress={runAction} />}
    </View>
  );
};

export default ToastMessage;
