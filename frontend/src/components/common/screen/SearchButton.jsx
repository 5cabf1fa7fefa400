import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '../IconButton';

const SearchButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="magnifying-glass"
      label={t('common.searchEverything')}
      onPress={() => navigation.push('Search')}
    />
  );
};

export default SearchButton;
