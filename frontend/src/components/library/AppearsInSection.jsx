import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useLinkTargets from '../../hooks/library/useLinkTargets';
import useOpenRecord from '../../hooks/useOpenRecord';
import layout from '../../styles/base/layout';
import {TARGET_ENTITY_TYPES} from '../../utilities/library/itemTypes';
import ExpandableRowGroup from '../common/ExpandableRowGroup';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';
import SectionHeader from '../common/SectionHeader';

/** The adventures and scenarios that an item is linked to. */
const AppearsInSection = ({itemId}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const adventures = useLinkTargets(itemId, 'adventure');
  const scenarios = useLinkTargets(itemId, 'scenario');

  const renderRow = target => {
    const targetType = adventures.includes(target) ? 'adventure' : 'scenario';
    const entityType = TARGET_ENTITY_TYPES[targetType];
    return (
      <ListRow
        key={target.id}
        hasChevron
        title={target.title}
        subtitle={t(`library.target.${targetType}`)}
        leading={<RecordIcon entityType={entityType} record={target} />}
        onPress={() => openRecord(entityType, target)}
      />
    );
  };

  return (
    <View style={layout.tightStack}>
      <SectionHeader label={t('library.appearsIn')} />
      <ExpandableRowGroup
        items={[...adventures, ...scenarios]}
        renderItem={renderRow}
        emptyMessage={t('library.appearsNowhere')}
      />
    </View>
  );
};

export default AppearsInSection;
