import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import feedbackStyles from '../../styles/components/feedback';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

/** An inline message. `tone` is 'highlight', 'error' or 'neutral'. */
const Notice = ({message, icon, tone = 'highlight', actionLabel, onAction}) => {
  const styles = useStyles(feedbackStyles);
  return (
    <View style={[styles.notice, styles[tone]]}>
      {icon && (
        <Icon name={icon} color={tone === 'neutral' ? 'textSubtle' : tone} />
      )}
      <View style={styles.noticeText}>
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary">
          {message}
        </AppText>
        {onAction && <LinkButton label={actionLabel} onPress={onAction} />}
      </View>
    </View>
  );
};

export default Notice;
