import without from 'lodash/without';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useFactions from '../../hooks/scenarios/useFactions';
import ChipSelectField from '../common/forms/ChipSelectField';
import LinkButton from '../common/LinkButton';

/** The main faction of a role and, on request, its additional ones. */
const RoleFactionFields = ({recordForm, scenarioId}) => {
  const {t} = useTranslation();
  const {control, setValue} = recordForm;
  const factions = useFactions(scenarioId);
  const [isExpanded, setIsExpanded] = useState(false);
  const [factionId, additionalFactionIds] = useWatch({
    control,
    name: ['factionId', 'additionalFactionIds'],
  });
  const options = factions.map(({id, name, colour}) => ({
    value: id,
    label: name,
    dotColor: colour,
  }));
  const hasAdditionalField = isExpanded || additionalFactionIds.length > 0;

  const removeAdditionalFaction = id =>
    setValue('additionalFactionIds', without(additionalFactionIds, id), {
      shouldDirty: true,
    });

  return (
    <>
      <ChipSelectField
        control={control}
        name="factionId"
        label={t('roles.fields.factionId')}
        options={[{value: null, label: t('factions.unassigned')}, ...options]}
        onChange={removeAdditionalFaction}
      />
      {hasAdditionalField && (
        <ChipSelectField
          control={control}
          name="additionalFactionIds"
          label={t('roles.fields.additionalFactionIds')}
          options={options.filter(({value}) => value !== factionId)}
          allowMultiple
          onChange={() => setIsExpanded(true)}
        />
      )}
      {!hasAdditionalField && factions.length > 1 && (
        <LinkButton
          label={t('roles.fields.additionalFactionIds')}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

export default RoleFactionFields;
