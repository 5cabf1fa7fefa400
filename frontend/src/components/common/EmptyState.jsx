import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import feedbackStyles from '../../styles/components/feedback';
import AppText from './AppText';
import Cover from './covers/Cover';
import IconTile from './IconTile';

/**
 * Says why there is nothing to show. `children` are the buttons for the next
 * step. Without an `icon` it shows the brand illustration.
 */
const EmptyState = ({icon, title, message, children}) => {
  const styles = useStyles(feedbackStyles);
  return (
    <View style={styles.emptyState}>
      {icon ? (
        <IconTile icon={icon} size={64} />
      ) : (
        <Cover style={styles.emptyIllustration} />
      )}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="textSubtle" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.emptyActions}>{children}</View>}
    </View>
  );
};

export default EmptyState;
