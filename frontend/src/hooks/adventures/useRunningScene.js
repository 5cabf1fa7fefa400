import {useFocusEffect} from '@react-navigation/native';
import clamp from 'lodash/clamp';
import {useCallback, useState} from 'react';
import useCurrentScene from './useCurrentScene';

/**
 * Like useState, for the index of the scene that one run mode screen shows.
 *
 * A search result can open a second screen for the same adventure. Each keeps
 * its own index, and the focused one stores it for the next start.
 */
const useRunningScene = (adventure, initialIndex) => {
  const [storedIndex, storeIndex] = useCurrentScene(adventure);
  const [requestedIndex, setRequestedIndex] = useState(
    initialIndex ?? storedIndex,
  );
  const sceneIndex = clamp(requestedIndex, 0, adventure.scenes.length - 1);

  useFocusEffect(
    useCallback(() => {
      storeIndex(sceneIndex);
    }, [sceneIndex, storeIndex]),
  );

  return [sceneIndex, setRequestedIndex];
};

export default useRunningScene;
