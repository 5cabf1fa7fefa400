import {EMPTY_ROLE_FILTER} from '../../utilities/roles/roleFilter';
import GroupedRow from '../common/GroupedRow';
import NoMatches from '../common/NoMatches';
import ScreenList from '../common/screen/ScreenList';
import FactionHeaderRow from '../factions/FactionHeaderRow';
import AddFirstRoleRow from './AddFirstRoleRow';
import EmptyCast from './EmptyCast';
import RoleRow from './RoleRow';

const getRowType = row => row.type;

/** A scenario's roles, as one collapsible card per faction. */
const RoleList = ({scenarioId, roleList, selection, header}) => {
  const renderRowContent = ({type, group, role, isCollapsed}) => {
    switch (type) {
      case 'header':
        return (
          <FactionHeaderRow
            key={group.id}
            group={group}
            isCollapsed={isCollapsed}
            onToggle={() => roleList.toggleGroup(group.id)}
          />
        );
      case 'empty':
        return <AddFirstRoleRow faction={group.faction} />;
      default:
        return (
          <RoleRow role={role} faction={group.faction} selection={selection} />
        );
    }
  };

  return (
    <ScreenList
      data={roleList.rows}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={
        roleList.isFiltered ? (
          <NoMatches
            onClearFilters={() => roleList.updateFilter(EMPTY_ROLE_FILTER)}
          />
        ) : (
          <EmptyCast scenarioId={scenarioId} />
        )
      }
      renderItem={({item: row}) => (
        <GroupedRow isFirst={row.type === 'header'} isLast={row.isLast}>
          {renderRowContent(row)}
        </GroupedRow>
      )}
    />
  );
};

export default RoleList;
