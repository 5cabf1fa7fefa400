import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useFactions from '../../hooks/scenarios/useFactions';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Field from '../common/forms/Field';

/** Chooses between all roles of a scenario and the members of one faction. */
const PrintFactionField = ({control, scenarioId}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'factionId'});
  const factions = useFactions(scenarioId);
  if (factions.length === 0) {
    return null;
  }

  const options = [{id: null, name: t('print.allRoles')}, ...factions];
  return (
    <Field label={t('print.roles')}>
      <ChipRow>
        {options.map(({id, name, colour}) => (
          <Chip
            key={String(id)}
            role="radio"
            label={name}
            dotColor={colour}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

export default PrintFactionField;
