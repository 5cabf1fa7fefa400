import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useRecord from '../../hooks/useRecord';
import useRecordActions from '../../hooks/useRecordActions';
import {formatOffset} from '../../utilities/schedule/gameTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/sheets/Sheet';
import SheetRecordActions from '../common/sheets/SheetRecordActions';
import PlotCard from '../plots/PlotCard';
import ProseCard from '../scenarios/ProseCard';

const ScheduleEntrySheet = ({entry, onSetClock, isVisible, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deleteRecord} = useRecordActions();
  const plot = useRecord('plots', entry.plotId);
  const {id: entryId, scenarioId, startOffsetMinutes} = entry;

  const setClockToEntry = () => {
    onClose();
    onSetClock(startOffsetMinutes);
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('schedule.startsAt', {time: formatOffset(startOffsetMinutes)})}
      headerAccessory={
        <SheetRecordActions
          onClose={onClose}
          onDelete={() => deleteRecord('scheduleEntries', entryId)}
          onEdit={() =>
            navigation.push('ScheduleEntryEditor', {scenarioId, entryId})
          }
        />
      }
      footer={
        <Button
          icon="stopwatch"
          label={t('schedule.clock.setHere')}
          onPress={setClockToEntry}
        />
      }>
      <AppText role="heading" variant="rowTitle">
        {entry.title}
      </AppText>
      <ProseCard
        label={t('roles.fields.organizerNotes')}
        icon="lock"
        text={entry.organizerNotes}
      />
      {plot && <PlotCard plot={plot} />}
    </Sheet>
  );
};

export default ScheduleEntrySheet;
