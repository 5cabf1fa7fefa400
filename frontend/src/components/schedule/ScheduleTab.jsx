import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useGameClock from '../../hooks/schedule/useGameClock';
import useItemSheet from '../../hooks/useItemSheet';
import useRecord from '../../hooks/useRecord';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import FloatingButton from '../common/FloatingButton';
import TabEmptyState from '../scenarios/TabEmptyState';
import ScheduleEntrySheet from './ScheduleEntrySheet';
import ScheduleTimeline from './ScheduleTimeline';

const ScheduleTab = ({scenarioId, focusedEntryId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entries = useRecordsByField(
    'scheduleEntries',
    'scenarioId',
    scenarioId,
  );
  const gameClock = useGameClock(scenarioId);
  const entrySheet = useItemSheet(focusedEntryId);
  const sheetEntry = useRecord('scheduleEntries', entrySheet.item);
  const createEntry = () =>
    navigation.push('ScheduleEntryEditor', {scenarioId});

  return (
    <View style={layout.fill}>
      {entries.length === 0 ? (
        <TabEmptyState
          entityType="scheduleEntries"
          title={t('schedule.empty.title')}
          message={t('schedule.empty.message')}
          actionLabel={t('schedule.new')}
          onAction={createEntry}
        />
      ) : (
        <>
          <ScheduleTimeline
            entries={entries}
            gameClock={gameClock}
            focusedEntryId={focusedEntryId}
            onOpenEntry={entrySheet.openItem}
          />
          <FloatingButton label={t('schedule.new')} onPress={createEntry} />
        </>
      )}
      {sheetEntry && (
        <ScheduleEntrySheet
          entry={sheetEntry}
          onSetClock={gameClock.setOffset}
          {...entrySheet.sheetProps}
        />
      )}
    </View>
  );
};

export default ScheduleTab;
