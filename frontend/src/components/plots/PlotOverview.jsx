import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useOpenRecord from '../../hooks/useOpenRecord';
import useRecord from '../../hooks/useRecord';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import {recordIcons} from '../../styles/tokens/icons';
import {formatOffset} from '../../utilities/schedule/gameTime';
import Chip from '../common/Chip';
import DetailHeading from '../common/screen/DetailHeading';
import ProseCard from '../scenarios/ProseCard';

/** The top of Plot detail: its title, organizer notes and schedule entries. */
const PlotOverview = ({plot, roleCount}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const scenario = useRecord('scenarios', plot.scenarioId);
  const entries = useRecordsByField('scheduleEntries', 'plotId', plot.id);

  return (
    <View style={layout.listHeader}>
      <DetailHeading
        entityType="plots"
        record={plot}
        subtitle={compact([
          scenario?.title,
          t('roles.count', {count: roleCount}),
        ]).join(' · ')}
      />
      <ProseCard
        label={t('roles.fields.organizerNotes')}
        icon="lock"
        text={plot.organizerNotes}
      />
      {entries.length > 0 && (
        <View style={layout.wrapRow}>
          {sortBy(entries, 'startOffsetMinutes').map(entry => (
            <Chip
              key={entry.id}
              icon={recordIcons.scheduleEntries}
              label={`${formatOffset(entry.startOffsetMinutes)} · ${entry.title}`}
              onPress={() => openRecord('scheduleEntries', entry)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default PlotOverview;
