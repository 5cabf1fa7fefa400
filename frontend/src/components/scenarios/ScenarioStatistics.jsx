import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useScenarioChecks from '../../hooks/checks/useScenarioChecks';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import StatCard from '../common/StatCard';

const ScenarioStatistics = ({scenario}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const roles = useRecordsByField('roles', 'scenarioId', scenario.id);
  const factions = useRecordsByField('factions', 'scenarioId', scenario.id);
  const {findingCount} = useScenarioChecks(scenario.id);
  return (
    <View style={layout.wrapRow}>
      {scenario.playerCount === 0 ? (
        <StatCard value={roles.length} label={t('scenarios.tabs.roles')} />
      ) : (
        <StatCard
          value={roles.length}
          suffix={`/ ${scenario.playerCount}`}
          label={t('scenarios.statistics.rolesAndPlayers')}
        />
      )}
      <StatCard
        value={factions.length}
        label={t('scenarios.statistics.factions')}
      />
      <StatCard
        value={findingCount ?? '–'}
        color={findingCount === 0 ? 'success' : 'warning'}
        label={t('scenarios.statistics.toCheck')}
        onPress={() =>
          navigation.push('ScenarioChecks', {scenarioId: scenario.id})
        }
      />
    </View>
  );
};

export default ScenarioStatistics;
