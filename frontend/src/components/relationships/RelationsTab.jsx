import {View} from 'react-native';
import useFactionFilter from '../../hooks/relationships/useFactionFilter';
import usePreference from '../../hooks/usePreference';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import {MAX_OVERVIEW_ROLE_COUNT} from '../../utilities/graph/buildGraph';
import RelationsGraph from '../graph/RelationsGraph';
import ConnectionList from './ConnectionList';
import NewRelationshipButton from './NewRelationshipButton';
import RelationsEmptyState from './RelationsEmptyState';
import RelationsToolbar from './RelationsToolbar';

const RelationsTab = ({scenarioId, filter, onFilterChange}) => {
  const roles = useRecordsByField('roles', 'scenarioId', scenarioId);
  const relationships = useRecordsByField(
    'relationships',
    'scenarioId',
    scenarioId,
  );
  const [isListView, setIsListView] = usePreference(
    'isRelationsListView',
    false,
  );
  const updateFilter = changes =>
    onFilterChange(current => ({...current, ...changes}));
  const factionFilter = useFactionFilter({
    scenarioId,
    roles,
    isSingleChoice: !isListView && roles.length > MAX_OVERVIEW_ROLE_COUNT,
    requestedIds: filter.factionIds,
    onChange: factionIds => updateFilter({factionIds}),
  });
  const {filteredRoles} = factionFilter;
  const focusedRole = isListView
    ? undefined
    : filteredRoles.find(role => role.id === filter.focusedRoleId);

  if (roles.length === 0 || relationships.length === 0) {
    return <RelationsEmptyState scenarioId={scenarioId} roles={roles} />;
  }
  return (
    <View style={layout.fill}>
      <RelationsToolbar
        factionFilter={factionFilter}
        isListView={isListView}
        onToggleView={() => setIsListView(!isListView)}
      />
      {isListView ? (
        <ConnectionList
          roles={filteredRoles}
          relationships={relationships}
          query={filter.query}
          onQueryChange={query => updateFilter({query})}
        />
      ) : (
        <RelationsGraph
          // A new filter starts with a new viewport.
          key={factionFilter.selectedIds.join()}
          roles={filteredRoles}
          relationships={relationships}
          focusedRole={focusedRole}
          onFocusRole={focusedRoleId => updateFilter({focusedRoleId})}
        />
      )}
      <NewRelationshipButton
        roles={roles}
        focusedRole={focusedRole}
        isFloating
      />
    </View>
  );
};

export default RelationsTab;
