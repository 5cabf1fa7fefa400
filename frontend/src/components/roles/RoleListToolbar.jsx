import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useIsOffline from '../../hooks/useIsOffline';
import useSheetState from '../../hooks/useSheetState';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import scenarioStyles from '../../styles/screens/scenario';
import {countFilterOptions} from '../../utilities/roles/roleFilter';
import IconButton from '../common/IconButton';
import LinkButton from '../common/LinkButton';
import SearchField from '../common/SearchField';
import RoleFilterSheet from './RoleFilterSheet';

const RoleListToolbar = ({roleList, selection}) => {
  const {t} = useTranslation();
  const styles = useStyles(scenarioStyles);
  const isOffline = useIsOffline();
  const filterSheet = useSheetState();
  const {filter, updateFilter, visibleGroups, areAllCollapsed} = roleList;
  const optionCount = countFilterOptions(filter);

  const selectVisibleRoles = () =>
    selection.selectRoles(
      visibleGroups.flatMap(group => group.roles.map(role => role.id)),
    );

  return (
    <>
      <View style={layout.row}>
        <SearchField
          value={filter.query}
          onChangeText={query => updateFilter({query})}
          placeholder={t('roles.searchPlaceholder')}
          style={layout.fill}
        />
        <IconButton
          icon="sliders"
          variant={optionCount > 0 ? 'primary' : 'secondary'}
          label={t('roles.filter.button', {count: optionCount})}
          onPress={filterSheet.openSheet}
        />
      </View>
      {visibleGroups.length > 0 && (
        <View style={styles.listActions}>
          <LinkButton
            label={
              areAllCollapsed ? t('roles.expandAll') : t('roles.collapseAll')
            }
            onPress={roleList.toggleAllGroups}
          />
          {selection.isSelecting ? (
            <LinkButton
              label={t('roles.selectAll')}
              onPress={selectVisibleRoles}
            />
          ) : (
            <LinkButton
              label={t('roles.select')}
              isDisabled={isOffline}
              onPress={() => selection.selectRoles([])}
            />
          )}
        </View>
      )}
      <RoleFilterSheet roleList={roleList} {...filterSheet.sheetProps} />
    </>
  );
};

export default RoleListToolbar;
