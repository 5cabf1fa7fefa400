import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useRoleSelection from '../../hooks/scenarios/useRoleSelection';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import hasText from '../../utilities/hasText';
import CoverHero from '../common/covers/CoverHero';
import CoverScreen from '../common/covers/CoverScreen';
import PrintSheet from '../print/PrintSheet';
import AddToCastButton from '../roles/AddToCastButton';
import RoleList from '../roles/RoleList';
import RoleListToolbar from '../roles/RoleListToolbar';
import RoleSelectionBar from '../roles/RoleSelectionBar';
import DuplicateScenarioSheet from './DuplicateScenarioSheet';
import ExpandableProse from './ExpandableProse';
import FactionBar from './FactionBar';
import ScenarioActions from './ScenarioActions';
import ScenarioStatistics from './ScenarioStatistics';

const PREMISE_PREVIEW_LENGTH = 110;

/** The Roles tab of Scenario detail, under the cover, premise and statistics. */
const ScenarioOverview = ({scenario, roleList, tabBar}) => {
  const {t} = useTranslation();
  const selection = useRoleSelection();
  const printSheet = useSheetState();
  const duplicateSheet = useSheetState();
  // A query hides the summary, so that its matches stand above the keyboard.
  const isSummaryVisible = roleList.filter.query === '';
  const hasCast = roleList.groups.length > 0;

  const header = (
    <View style={layout.listHeader}>
      <CoverHero
        recordId={scenario.id}
        overline={t('scenarios.overline')}
        title={scenario.title}
      />
      {isSummaryVisible && (
        <>
          {hasText(scenario.premise) && (
            <ExpandableProse
              text={scenario.premise}
              previewLength={PREMISE_PREVIEW_LENGTH}
              variant="subtle"
            />
          )}
          <ScenarioStatistics scenario={scenario} />
          <FactionBar groups={roleList.groups} />
          {tabBar}
        </>
      )}
      {hasCast && <RoleListToolbar roleList={roleList} selection={selection} />}
    </View>
  );

  const actions = !selection.isSelecting && (
    <ScenarioActions
      scenario={scenario}
      onPrint={printSheet.openSheet}
      onDuplicate={duplicateSheet.openSheet}
    />
  );

  return (
    <CoverScreen title={scenario.title} actions={actions}>
      <RoleList
        scenarioId={scenario.id}
        roleList={roleList}
        selection={selection}
        header={header}
      />
      {selection.isSelecting ? (
        <RoleSelectionBar scenarioId={scenario.id} selection={selection} />
      ) : (
        hasCast && <AddToCastButton scenarioId={scenario.id} />
      )}
      <PrintSheet
        entityType="scenarios"
        record={scenario}
        {...printSheet.sheetProps}
      />
      <DuplicateScenarioSheet
        scenario={scenario}
        {...duplicateSheet.sheetProps}
      />
    </CoverScreen>
  );
};

export default ScenarioOverview;
