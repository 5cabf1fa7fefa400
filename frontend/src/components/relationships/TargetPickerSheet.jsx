import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useRecordsByField from '../../hooks/useRecordsByField';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import SegmentedControl from '../common/SegmentedControl';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';

/** Picks a role or an NPC and opens the editor of its relationship with `source`. */
const TargetPickerSheet = ({source, ...sheetProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [entityType, setEntityType] = useState('roles');
  const roles = useRecordsByField('roles', 'scenarioId', source.scenarioId);
  const npcs = useRecordsByField('libraryItems', 'type', 'npc');
  const otherRoles = useMemo(
    () => roles.filter(role => role.id !== source.id),
    [roles, source.id],
  );
  const isNpc = entityType === 'libraryItems';

  return (
    <RecordPickerSheet
      {...sheetProps}
      title={t('relationships.picker.targetTitle', {name: source.name})}
      entityType={entityType}
      records={isNpc ? npcs : otherRoles}
      getSubtitle={record => getTextPreview(isNpc ? record.body : record.brief)}
      emptyMessage={
        isNpc
          ? t('relationships.picker.noNpcs')
          : t('relationships.picker.noRoles')
      }
      onPick={([targetId]) =>
        navigation.push('RelationshipEditor', {
          sourceId: source.id,
          targetId,
          isNpc,
        })
      }>
      <SegmentedControl
        options={[
          {value: 'roles', label: t('scenarios.tabs.roles')},
          {value: 'libraryItems', label: t('library.tabs.npc')},
        ]}
        value={entityType}
        onChange={setEntityType}
      />
    </RecordPickerSheet>
  );
};

export default TargetPickerSheet;
