import findLast from 'lodash/findLast';
import {useState} from 'react';
import hasText from '../../utilities/hasText';
import {getTargetId} from '../../utilities/relationships/connections';
import useRecordForm from '../useRecordForm';
import useRecordsByField from '../useRecordsByField';

/** The form of the relationship with `endpoints`, which may not exist yet. */
const useDirectionForm = (scenarioId, endpoints) => {
  const relationships = useRecordsByField(
    'relationships',
    'sourceRoleId',
    endpoints.sourceRoleId,
  );
  const [recordId] = useState(
    () =>
      relationships.find(
        relationship => getTargetId(relationship) === getTargetId(endpoints),
      )?.id,
  );
  return useRecordForm({
    entityType: 'relationships',
    recordId,
    defaultValues: {
      scenarioId,
      ...endpoints,
      playerText: '',
      organizerNotes: '',
    },
  });
};

/** Presents one or two record forms to RecordEditor as a single one. */
const combineForms = forms => {
  const dirtyForms = forms.filter(form => form.formState.isDirty);
  const promptingForm =
    forms.find(form => form.prompt?.isOpen) ??
    findLast(forms, 'prompt') ??
    forms[0];

  const save = () => {
    // Saving without any text records the bare relationship.
    const fallbackForm = forms.find(form => !form.isNew) ?? forms[0];
    const [firstForm = fallbackForm, secondForm] = dirtyForms;
    return secondForm
      ? firstForm.save({onSaved: () => secondForm.save()})
      : firstForm.save();
  };

  const joinTexts = fieldName =>
    forms
      .map(form => form.getValues(fieldName))
      .filter(hasText)
      .join('\n\n');

  // A conflict compares one field of one direction; copying takes both directions.
  const getValues = fieldName =>
    fieldName
      ? promptingForm.getValues(fieldName)
      : {
          playerText: joinTexts('playerText'),
          organizerNotes: joinTexts('organizerNotes'),
        };

  return {
    ...promptingForm,
    formState: {isDirty: dirtyForms.length > 0},
    isDeletedElsewhere: forms.some(form => form.isDeletedElsewhere),
    isNew: forms.every(form => form.isNew),
    isRestored: forms.some(form => form.isRestored),
    isSaving: forms.some(form => form.isSaving),
    discardChanges: () => forms.forEach(form => form.discardChanges()),
    getValues,
    save,
  };
};

/**
 * Edits both directions between the role `source` and `target`. Each direction
 * is a record with its own form, so each has its own conflict handling and
 * recovery of unsaved text, and only a changed direction is written.
 */
const useRelationshipForm = ({source, target, isNpc}) => {
  const outgoingForm = useDirectionForm(source.scenarioId, {
    sourceRoleId: source.id,
    targetRoleId: isNpc ? null : target.id,
    targetNpcId: isNpc ? target.id : null,
  });
  // Unused for an NPC, which cannot be the source of a relationship.
  const incomingForm = useDirectionForm(source.scenarioId, {
    sourceRoleId: target.id,
    targetRoleId: source.id,
    targetNpcId: null,
  });

  return {
    recordForm: combineForms(
      isNpc ? [outgoingForm] : [outgoingForm, incomingForm],
    ),
    outgoingControl: outgoingForm.control,
    incomingControl: incomingForm.control,
  };
};

export default useRelationshipForm;
