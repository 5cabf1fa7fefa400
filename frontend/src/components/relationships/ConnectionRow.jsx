import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import getRecordTitle from '../../utilities/getRecordTitle';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import {
  isOrganizerOnly,
  summarizeConnection,
} from '../../utilities/relationships/connections';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';
import RoleAvatar from '../common/RoleAvatar';

/** A resolved connection, named by its target or, with `hasSourceName`, by both ends. */
const ConnectionRow = ({connection, hasSourceName = false, onPress}) => {
  const {t} = useTranslation();
  const {source, target, targetType, isNpc, outgoing, incoming} = connection;
  const targetName = getRecordTitle(target);
  const pairKey =
    outgoing && incoming
      ? 'relationships.mutualPair'
      : 'relationships.directedPair';
  const summary = summarizeConnection(connection);
  const preview = getTextPreview(summary.text);

  return (
    <ListRow
      title={
        hasSourceName
          ? t(pairKey, {sourceName: source.name, targetName})
          : targetName
      }
      subtitle={
        summary.isIncoming
          ? t('relationships.incomingPreview', {preview})
          : preview
      }
      leading={
        hasSourceName ? (
          <RoleAvatar role={source} />
        ) : (
          <RecordIcon entityType={targetType} record={target} />
        )
      }
      trailing={
        <>
          {isNpc && <Badge label={t('library.type.npc')} />}
          {isOrganizerOnly(connection) && (
            <View role="img" aria-label={t('common.visibility.organizer')}>
              <Icon name="lock" size={12} color="textHint" />
            </View>
          )}
        </>
      }
      onPress={() => onPress(connection)}
    />
  );
};

export default ConnectionRow;
