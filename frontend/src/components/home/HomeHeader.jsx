import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../hooks/useStyles';
import {getTopInsetStyle} from '../../styles/base/insets';
import layout from '../../styles/base/layout';
import fieldStyles from '../../styles/components/fields';
import screenStyles from '../../styles/components/screen';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Logo from '../common/Logo';
import Touchable from '../common/Touchable';

const HomeHeader = () => {
  const {t} = useTranslation();
  const {header} = useStyles(screenStyles);
  const {searchField} = useStyles(fieldStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={getTopInsetStyle(insets)}>
      <View style={[header, layout.wideRow]}>
        <Logo size={40} />
        <Touchable
          label={t('common.searchEverything')}
          onPress={() => navigation.navigate('Search')}
          style={[searchField, layout.fill]}>
          <Icon name="magnifying-glass" size={15} color="textHint" />
          <AppText color="textHint" numberOfLines={1} style={layout.fill}>
            {t('common.searchEverything')}
          </AppText>
        </Touchable>
        <IconButton
          icon="gear"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
};

export default HomeHeader;
