import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../../hooks/useStyles';
import {getTopInsetStyle} from '../../../styles/base/insets';
import screenStyles from '../../../styles/components/screen';
import AppText from '../AppText';
import IconButton from '../IconButton';

/**
 * A back button (a close button with `isModal`), the `title` or a custom
 * `titleElement`, and `children` as the trailing actions.
 */
const HeaderBar = ({
  title,
  titleElement,
  titleLineCount = 2,
  isModal = false,
  onBack,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(screenStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={getTopInsetStyle(insets)}>
      <View style={styles.header}>
        <IconButton
          icon={isModal ? 'xmark' : 'chevron-left'}
          label={isModal ? t('common.close') : t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View style={styles.headerTitle}>
          {titleElement}
          {title && (
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={titleLineCount}
              style={styles.headerTitleText}>
              {title}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
};

export default HeaderBar;
