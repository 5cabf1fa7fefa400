import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useLinkTargets from '../../hooks/library/useLinkTargets';
import useOpenRecord from '../../hooks/useOpenRecord';
import layout from '../../styles/base/layout';
import {TARGET_ENTITY_TYPES} from '../../utilities/library/itemTypes';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

/** The adventures and scenarios that an item is linked to. */
const AppearsInSection = ({itemId}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const adventures = useLinkTargets(itemId, 'adventure');
  const scenarios = useLinkTargets(itemId, 'scenario');

  const renderRows = (targetType, targets) =>
    targets.map(target => (
      <ListRow
        key={target.id}
        hasChevron
        title={target.title}
        subtitle={t(`library.target.${targetType}`)}
        leading={
          <RecordIcon
            entityType={TARGET_ENTITY_TYPES[targetType]}
            record={target}
          />
        }
        onPress={() => openRecord(TARGET_ENTITY_TYPES[targetType], target)}
      />
    ));

  return (
    <View style={layout.tightStack}>
      <SectionHeader label={t('library.appearsIn')} />
      {adventures.length + scenarios.length === 0 ? (
        <AppText variant="secondary" color="textHint">
          {t('library.appearsNowhere')}
        </AppText>
      ) : (
        <RowGroup>
          {renderRows('adventure', adventures)}
          {renderRows('scenario', scenarios)}
        </RowGroup>
      )}
    </View>
  );
};

export default AppearsInSection;
