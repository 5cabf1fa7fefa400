import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import fieldStyles from '../../styles/components/fields';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({
  value,
  onChangeText,
  placeholder,
  icon = 'magnifying-glass',
  style,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const styles = useStyles(fieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.searchField, isFocused && styles.focused, style]}>
      <Icon name={icon} size={15} color={isFocused ? 'text' : 'textHint'} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.searchInput}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="circle-xmark"
          variant="plain"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

export default SearchField;
