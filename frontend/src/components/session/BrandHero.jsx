import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getTopInsetStyle} from '../../styles/base/insets';
import styles from '../../styles/screens/firstLaunch';
import AppText from '../common/AppText';
import Cover from '../common/covers/Cover';
import CoverShade from '../common/covers/CoverShade';
import CoverStatusBar from '../common/covers/CoverStatusBar';
import Logo from '../common/Logo';

const BrandHero = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, getTopInsetStyle(insets)]}>
      <CoverStatusBar />
      <Cover style={StyleSheet.absoluteFill} />
      <CoverShade />
      <Logo size={76} />
      <AppText role="heading" variant="display" color="onCover">
        {t('session.appName')}
      </AppText>
      <AppText variant="prose" color="onCover" isCentered>
        {t('session.tagline')}
      </AppText>
    </View>
  );
};

export default BrandHero;
