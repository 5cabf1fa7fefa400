import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import scheduleStyles from '../../styles/components/schedule';
import hasText from '../../utilities/hasText';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import {formatOffset, splitOffset} from '../../utilities/schedule/gameTime';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SectionHeader from '../common/SectionHeader';
import Touchable from '../common/Touchable';
import PlotAvatars from '../plots/PlotAvatars';

const formatCountdown = (t, remainingMinutes) => {
  const {hours, minutes} = splitOffset(remainingMinutes);
  return hours > 0
    ? t('schedule.startsInHours', {hours, minutes})
    : t('schedule.startsInMinutes', {minutes});
};

/** One row of buildScheduleRows. Entries that start together share a card. */
const ScheduleRow = ({row, elapsedMinutes, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles(scheduleStyles);
  const {entry, status, isGroupStart, isGroupEnd, dayNumber} = row;
  const isNow = status === 'now';
  const isPast = status === 'past';
  const time = formatOffset(entry.startOffsetMinutes);

  return (
    <View>
      {dayNumber !== null && (
        <View style={layout.listHeader}>
          <SectionHeader label={t('schedule.day', {dayNumber})} />
        </View>
      )}
      <View style={styles.row}>
        <View aria-hidden style={styles.timeColumn}>
          <AppText variant="label" color={isNow ? 'accent' : 'textHint'}>
            {time}
          </AppText>
          {isNow && isGroupStart && (
            <AppText variant="caption" color="accent">
              {t('schedule.status.now')}
            </AppText>
          )}
        </View>
        <Touchable
          label={`${time}, ${entry.title}, ${t(`schedule.status.${status}`)}`}
          onPress={onPress}
          style={[
            styles.entry,
            isGroupStart && styles.firstEntry,
            isGroupEnd && styles.lastEntry,
            isNow && styles.currentEntry,
          ]}>
          <View style={layout.row}>
            <AppText
              variant="rowTitle"
              color={isPast ? 'textHint' : 'text'}
              style={layout.fill}>
              {entry.title}
            </AppText>
            {isPast && <Icon name="circle-check" size={14} color="success" />}
          </View>
          {status === 'next' && (
            <AppText variant="action" color="highlight">
              {formatCountdown(t, entry.startOffsetMinutes - elapsedMinutes)}
            </AppText>
          )}
          {hasText(entry.organizerNotes) && (
            <AppText
              variant="secondary"
              color="textSubtle"
              numberOfLines={isNow ? 3 : 1}>
              {getTextPreview(entry.organizerNotes)}
            </AppText>
          )}
          {isNow && entry.plotId && <PlotAvatars plotId={entry.plotId} />}
        </Touchable>
      </View>
    </View>
  );
};

export default ScheduleRow;
