import compact from 'lodash/compact';
import size from 'lodash/size';
import getRecordTitle from '../getRecordTitle';

/** Relationships and plot parts have no name; they take those of their records. */
export const getResultTitle = (recordMaps, entityType, record) => {
  const {roles, libraryItems, plots} = recordMaps;
  switch (entityType) {
    case 'relationships':
      return compact([
        roles[record.sourceRoleId]?.name,
        roles[record.targetRoleId]?.name ??
          libraryItems[record.targetNpcId]?.title,
      ]).join(' → ');
    case 'plotParts':
      return compact([
        roles[record.roleId]?.name,
        plots[record.plotId]?.title,
      ]).join(' · ');
    default:
      return getRecordTitle(record);
  }
};

/** Returns the title of the record's scenario if there are several to tell apart. */
export const getResultScenarioTitle = ({scenarios, plots}, record) => {
  const scenarioId = record.scenarioId ?? plots[record.plotId]?.scenarioId;
  return size(scenarios) > 1 ? scenarios[scenarioId]?.title : undefined;
};
