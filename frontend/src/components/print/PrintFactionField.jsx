import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useRecordsByField from '../../hooks/useRecordsByField';
import {sortFactions} from '../../utilities/sortRecords';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Field from '../common/forms/Field';

/** Chooses between all roles of a scenario and the members of one faction. */
const PrintFactionField = ({control, scenarioId}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'factionId'});
  const factions = useRecordsByField('factions', 'scenarioId', scenarioId);
  if (factions.length === 0) {
    return null;
  }

  const options = [
    {id: null, name: t('print.allRoles')},
    ...sortFactions(factions),
  ];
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
