import usePreference from '../usePreference';

/** Like useState, for the index of the scene at which `adventure` resumes. */
const useCurrentScene = adventure => {
  const [sceneIndex, setSceneIndex] = usePreference(
    `currentScene:${adventure.id}`,
    0,
  );

  return [Math.min(sceneIndex, adventure.scenes.length - 1), setSceneIndex];
};

export default useCurrentScene;
