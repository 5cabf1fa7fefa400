import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useOpenRecord from '../../hooks/useOpenRecord';
import useRecordMap from '../../hooks/useRecordMap';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import {sortByTitle} from '../../utilities/sortRecords';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import RoleAvatar from '../common/RoleAvatar';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const ROW_BATCH_SIZE = 20;

/** The roles that have a relationship to an NPC. */
const NpcRelationshipsSection = ({npcId}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const rolesById = useRecordMap('roles');
  const relationships = useRecordsByField(
    'relationships',
    'targetNpcId',
    npcId,
  );
  const [visibleCount, setVisibleCount] = useState(ROW_BATCH_SIZE);
  const relationshipsByRoleId = keyBy(relationships, 'sourceRoleId');
  const roles = sortByTitle(
    compact(relationships.map(({sourceRoleId}) => rolesById[sourceRoleId])),
  );

  if (roles.length === 0) {
    return null;
  }

  const renderRow = role => {
    const {playerText, organizerNotes} = relationshipsByRoleId[role.id];
    return (
      <ListRow
        key={role.id}
        hasChevron
        title={role.name}
        subtitle={getTextPreview(playerText) || getTextPreview(organizerNotes)}
        subtitleLineCount={2}
        leading={<RoleAvatar role={role} />}
        onPress={() => openRecord('roles', role)}
      />
    );
  };

  return (
    <View style={layout.tightStack}>
      <SectionHeader label={t('library.knownBy')} />
      <RowGroup>{roles.slice(0, visibleCount).map(renderRow)}</RowGroup>
      {roles.length > visibleCount && (
        <Button
          variant="text"
          isCompact
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + ROW_BATCH_SIZE)}
        />
      )}
    </View>
  );
};

export default NpcRelationshipsSection;
