import {useTranslation} from 'react-i18next';
import useRecordsByField from '../../hooks/useRecordsByField';
import CoverCard from '../common/covers/CoverCard';

const ScenarioCard = ({scenario}) => {
  const {t} = useTranslation();
  const roles = useRecordsByField('roles', 'scenarioId', scenario.id);
  const factions = useRecordsByField('factions', 'scenarioId', scenario.id);
  return (
    <CoverCard
      entityType="scenarios"
      record={scenario}
      details={[
        t('roles.count', {count: roles.length}),
        t('factions.count', {count: factions.length}),
      ]}
    />
  );
};

export default ScenarioCard;
