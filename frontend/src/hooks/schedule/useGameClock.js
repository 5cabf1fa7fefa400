import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toastService';
import {
  getClockStatus,
  INITIAL_CLOCK,
  pauseClock,
  setClockOffset,
  startClock,
} from '../../utilities/schedule/gameClock';
import {formatOffset} from '../../utilities/schedule/gameTime';
import usePreference from '../usePreference';

/** The game clock of a scenario. It is stored on the device, so it works offline. */
const useGameClock = scenarioId => {
  const {t} = useTranslation();
  const [clock, setClock] = usePreference(
    `gameClock:${scenarioId}`,
    INITIAL_CLOCK,
  );

  const setClockWithUndo = (nextClock, message) => {
    setClock(nextClock);
    showToast({
      message,
      actionLabel: t('trash.undo'),
      onAction: () => setClock(clock),
    });
  };

  return {
    clock,
    status: getClockStatus(clock),
    start: () => setClock(startClock(clock, Date.now())),
    pause: () => setClock(pauseClock(clock, Date.now())),
    reset: () => setClockWithUndo(INITIAL_CLOCK, t('schedule.clock.wasReset')),
    setOffset: offsetMinutes =>
      setClockWithUndo(
        setClockOffset(clock, offsetMinutes, Date.now()),
        t('schedule.clock.wasSet', {time: formatOffset(offsetMinutes)}),
      ),
  };
};

export default useGameClock;
