/** Deprecation warnings that react-native-modal and react-native-draggable-flatlist cause. */
const LIBRARY_WARNINGS = [
  /InteractionManager has been deprecated/,
  /outdated JSX transform/,
  /\[Reanimated\].*dependencies/i,
];

const logWarning = console.warn;

console.warn = (message, ...args) => {
  if (!LIBRARY_WARNINGS.some(pattern => pattern.test(message))) {
    logWarning(message, ...args);
  }
};
