import usePreference from '../usePreference';

/** Returns the entity type that Home lists, and its setter. */
const useHomeTab = () => usePreference('homeTab', 'campaigns');

export default useHomeTab;
