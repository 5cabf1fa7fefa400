import {useTranslation} from 'react-i18next';
import usePlotCast from '../../hooks/plots/usePlotCast';
import useOpenRecord from '../../hooks/useOpenRecord';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';

const MAX_NAME_COUNT = 6;

const PlotRow = ({plot}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const cast = usePlotCast(plot.id);
  const names = cast
    .slice(0, MAX_NAME_COUNT)
    .map(({role}) => role.name)
    .join(', ');

  return (
    <ListRow
      title={plot.title}
      subtitle={
        cast.length > 0
          ? `${t('roles.count', {count: cast.length})} · ${names}`
          : t('plots.noRoles')
      }
      leading={<RecordIcon entityType="plots" record={plot} />}
      hasChevron
      onPress={() => openRecord('plots', plot)}
    />
  );
};

export default PlotRow;
