import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useScenarioChecks from '../../hooks/checks/useScenarioChecks';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import Screen from '../common/screen/Screen';
import ScreenHeader from '../common/screen/ScreenHeader';
import SearchButton from '../common/screen/SearchButton';
import Spinner from '../common/Spinner';
import CheckSettingsSheet from './CheckSettingsSheet';
import FindingList from './FindingList';
import ReadinessCard from './ReadinessCard';

const ScenarioChecks = ({scenarioId}) => {
  const {t} = useTranslation();
  const {openSheet, sheetProps} = useSheetState();
  const {checks, toggleCheck, ...counts} = useScenarioChecks(scenarioId);
  const disabledCount = checks?.filter(check => !check.isEnabled).length;
  const emptyStateKey =
    checks?.length > disabledCount
      ? 'checks.allClear'
      : 'checks.nothingChecked';

  return (
    <Screen>
      <ScreenHeader title={t('checks.title')}>
        <SearchButton />
        <IconButton
          icon="sliders"
          label={t('checks.settings.title')}
          onPress={openSheet}
        />
      </ScreenHeader>
      {checks ? (
        <>
          <FindingList
            checks={checks}
            roleCount={counts.roleCount}
            ListHeaderComponent={
              <View style={layout.listHeader}>
                <ReadinessCard {...counts} />
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon="clipboard-check"
                title={t(`${emptyStateKey}.title`)}
                message={t(`${emptyStateKey}.message`)}
              />
            }
            ListFooterComponent={
              disabledCount > 0 && (
                <Notice
                  tone="neutral"
                  icon="eye-slash"
                  message={t('checks.disabledCount', {count: disabledCount})}
                  actionLabel={t('checks.settings.change')}
                  onAction={openSheet}
                />
              )
            }
          />
          <CheckSettingsSheet
            {...sheetProps}
            checks={checks}
            onToggleCheck={toggleCheck}
          />
        </>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
};

export default ScenarioChecks;
