import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import searchStyles from '../../styles/components/search';
import LinkButton from '../common/LinkButton';
import SectionHeader from '../common/SectionHeader';

/** With `totalCount` the group is shortened, and the header offers the rest. */
const SearchGroupHeader = ({groupKey, totalCount, onShowAll}) => {
  const {t} = useTranslation();
  const styles = useStyles(searchStyles);
  const label = t(`search.groups.${groupKey}`);
  const showAllLabel = t('search.showAll', {totalCount});

  return (
    <View style={styles.groupHeader}>
      <SectionHeader label={label}>
        {totalCount > 0 && (
          <LinkButton
            label={showAllLabel}
            accessibilityLabel={`${label}: ${showAllLabel}`}
            onPress={() => onShowAll(groupKey)}
          />
        )}
      </SectionHeader>
    </View>
  );
};

export default SearchGroupHeader;
