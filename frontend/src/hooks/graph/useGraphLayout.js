import {useEffect, useState} from 'react';
import computeLayout from '../../utilities/graph/computeLayout';

const TIME_SLICE_MS = 12;

/**
 * Lays out `graph` in short time slices, so that touch input is handled in
 * between. Returns null until the layout of this graph is complete.
 */
const useGraphLayout = graph => {
  const [result, setResult] = useState(null);

  useEffect(() => {
    const ticks = computeLayout(graph);
    let timeoutId = setTimeout(function runSlice() {
      const deadline = performance.now() + TIME_SLICE_MS;
      let step = ticks.next();
      while (!step.done && performance.now() < deadline) {
        step = ticks.next();
      }
      if (step.done) {
        setResult({graph, layout: step.value});
      } else {
        timeoutId = setTimeout(runSlice);
      }
    });
    return () => clearTimeout(timeoutId);
  }, [graph]);

  return result?.graph === graph ? result.layout : null;
};

export default useGraphLayout;
