import {useTranslation} from 'react-i18next';
import useRecordMap from '../useRecordMap';
import useTheme from '../useTheme';

/** Returns getters for the name and colour of a cluster, by its faction id. */
const useClusterAppearance = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const factionsById = useRecordMap('factions');

  return {
    getClusterName: clusterId =>
      factionsById[clusterId]?.name ?? t('factions.unassigned'),
    getClusterColor: clusterId =>
      factionsById[clusterId]?.colour ?? colors.textHint,
  };
};

export default useClusterAppearance;
