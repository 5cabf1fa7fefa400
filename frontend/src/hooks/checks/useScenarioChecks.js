import xor from 'lodash/xor';
import {useMemo} from 'react';
import runScenarioChecks from '../../utilities/checks/runScenarioChecks';
import collectScenarioRecords from '../../utilities/collectScenarioRecords';
import usePreference from '../usePreference';
import useRecordMaps from '../useRecordMaps';
import useTrailingValue from '../useTrailingValue';

/**
 * Returns the result of runScenarioChecks and `toggleCheck(checkId)`. The checks
 * run in a second render, so the fields of the result are undefined at first.
 */
const useScenarioChecks = scenarioId => {
  const recordMaps = useTrailingValue(useRecordMaps(), null);
  const [disabledCheckIds, setDisabledCheckIds] = usePreference(
    `disabledChecks:${scenarioId}`,
    [],
  );

  const result = useMemo(
    () =>
      recordMaps?.scenarios[scenarioId] &&
      runScenarioChecks(
        collectScenarioRecords(recordMaps, scenarioId),
        disabledCheckIds,
      ),
    [recordMaps, scenarioId, disabledCheckIds],
  );

  return {
    ...result,
    toggleCheck: checkId => setDisabledCheckIds(ids => xor(ids, [checkId])),
  };
};

export default useScenarioChecks;
