import usePreference from '../usePreference';

/** The device-local index of the scene at which `adventure` resumes. */
const useCurrentScene = adventure => {
  const [storedIndex, setCurrentSceneIndex] = usePreference(
    `currentScene:${adventure.id}`,
    0,
  );

  return {
    currentSceneIndex: Math.min(storedIndex, adventure.scenes.length - 1),
    setCurrentSceneIndex,
  };
};

export default useCurrentScene;
