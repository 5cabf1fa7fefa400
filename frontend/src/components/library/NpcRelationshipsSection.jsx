import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useOpenRecord from '../../hooks/useOpenRecord';
import useRecordMap from '../../hooks/useRecordMap';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import sortByRecordTitle from '../../utilities/sortByRecordTitle';
import ExpandableRowGroup from '../common/ExpandableRowGroup';
import ListRow from '../common/ListRow';
import RoleAvatar from '../common/RoleAvatar';
import SectionHeader from '../common/SectionHeader';

/** The roles that have a relationship to an NPC. */
const NpcRelationshipsSection = ({npcId}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const rolesById = useRecordMap('roles');
  const getSourceRole = relationship => rolesById[relationship.sourceRoleId];
  const relationships = useRecordsByField(
    'relationships',
    'targetNpcId',
    npcId,
  ).filter(getSourceRole);

  if (relationships.length === 0) {
    return null;
  }

  const renderRow = relationship => {
    const role = getSourceRole(relationship);
    return (
      <ListRow
        key={relationship.id}
        hasChevron
        title={role.name}
        subtitle={
          getTextPreview(relationship.playerText) ||
          getTextPreview(relationship.organizerNotes)
        }
        subtitleLineCount={2}
        leading={<RoleAvatar role={role} />}
        onPress={() => openRecord('roles', role)}
      />
    );
  };

  return (
    <View style={layout.tightStack}>
      <SectionHeader label={t('relationships.title')} />
      <ExpandableRowGroup
        items={sortByRecordTitle(relationships, getSourceRole)}
        renderItem={renderRow}
      />
    </View>
  );
};

export default NpcRelationshipsSection;
