import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useElapsedMs from '../../hooks/schedule/useElapsedMs';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import scheduleStyles from '../../styles/components/schedule';
import {formatElapsedTime} from '../../utilities/schedule/gameTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

const STATUS_COLORS = {
  notStarted: 'textHint',
  running: 'success',
  paused: 'warning',
};

/** The display and the controls of a useGameClock result. */
const GameClockCard = ({gameClock, onScrollToNow}) => {
  const {t} = useTranslation();
  const styles = useStyles(scheduleStyles);
  const {clock, status} = gameClock;
  const elapsedMs = useElapsedMs(clock, 1000);
  const isRunning = status === 'running';

  return (
    <Card style={styles.clockCard}>
      <View accessible role="timer" style={layout.grow}>
        <View style={layout.row}>
          <Icon name="circle" size={8} color={STATUS_COLORS[status]} />
          <AppText variant="sectionLabel" color={STATUS_COLORS[status]}>
            {t(`schedule.clock.status.${status}`)}
          </AppText>
        </View>
        <AppText variant="title">{formatElapsedTime(elapsedMs)}</AppText>
      </View>
      <View style={styles.clockControls}>
        {isRunning && (
          <IconButton
            icon="location-crosshairs"
            variant="plain"
            label={t('schedule.clock.scrollToNow')}
            onPress={onScrollToNow}
          />
        )}
        {status === 'paused' && (
          <IconButton
            icon="rotate-left"
            variant="plain"
            label={t('schedule.clock.reset')}
            onPress={gameClock.reset}
          />
        )}
        <Button
          isCompact
          variant={isRunning ? 'secondary' : 'primary'}
          icon={isRunning ? 'pause' : 'play'}
          label={t(`schedule.clock.action.${status}`)}
          onPress={isRunning ? gameClock.pause : gameClock.start}
        />
      </View>
    </Card>
  );
};

export default GameClockCard;
