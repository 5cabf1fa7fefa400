import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import useCurrentScene from './useCurrentScene';

/**
 * Like useState, for the index of the scene that one run mode screen shows.
 *
 * The focused screen stores its index as the adventure's current scene. A screen
 * that a search result opened does so only after the user selects another scene.
 */
const useRunningScene = (adventure, {initialSceneIndex, isSearchResult}) => {
  const isFocused = useIsFocused();
  const {setCurrentSceneIndex} = useCurrentScene(adventure);
  const [selectedIndex, selectScene] = useState(null);
  const sceneIndex = Math.min(
    selectedIndex ?? initialSceneIndex,
    adventure.scenes.length - 1,
  );
  const isRunning = !isSearchResult || selectedIndex !== null;

  useEffect(() => {
    if (isFocused && isRunning) {
      setCurrentSceneIndex(sceneIndex);
    }
  }, [isFocused, isRunning, sceneIndex, setCurrentSceneIndex]);

  return [sceneIndex, selectScene];
};

export default useRunningScene;
