import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useDeleteConnection from '../../hooks/relationships/useDeleteConnection';
import useOpenRecord from '../../hooks/useOpenRecord';
import layout from '../../styles/base/layout';
import getRecordTitle from '../../utilities/getRecordTitle';
import Chip from '../common/Chip';
import Sheet from '../common/sheets/Sheet';
import SheetRecordActions from '../common/sheets/SheetRecordActions';
import DirectionCard from './DirectionCard';

/** Shows the full text of both directions of a resolved connection. */
const ConnectionSheet = ({connection, isVisible, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const deleteConnection = useDeleteConnection();
  const {source, target, targetType, isNpc, outgoing, incoming} = connection;

  const renderRecordChip = (entityType, record) => (
    <Chip
      label={getRecordTitle(record)}
      accessibilityLabel={t('relationships.openRecord', {
        name: getRecordTitle(record),
      })}
      trailingIcon="chevron-right"
      onPress={() => {
        onClose();
        openRecord(entityType, record);
      }}
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('relationships.relationship')}
      headerAccessory={
        <SheetRecordActions
          onClose={onClose}
          onDelete={() => deleteConnection(connection)}
          onEdit={() =>
            navigation.push('RelationshipEditor', {
              sourceId: source.id,
              targetId: target.id,
              isNpc,
            })
          }
        />
      }>
      <View style={layout.wrapRow}>
        {renderRecordChip('roles', source)}
        {renderRecordChip(targetType, target)}
      </View>
      <DirectionCard source={source} target={target} relationship={outgoing} />
      {!isNpc && (
        <DirectionCard
          source={target}
          target={source}
          relationship={incoming}
        />
      )}
    </Sheet>
  );
};

export default ConnectionSheet;
