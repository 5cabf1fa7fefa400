import {useTranslation} from 'react-i18next';
import useRecordActions from '../../hooks/useRecordActions';
import useRecordMap from '../../hooks/useRecordMap';
import {showToast} from '../../services/toastService';
import PlotRolePickerSheet from './PlotRolePickerSheet';

/** Moves `plotPart`, with its text, to a role that is not in `plot` yet. */
const HandOverSheet = ({plot, plotPart, ...sheetProps}) => {
  const {t} = useTranslation();
  const rolesById = useRecordMap('roles');
  const {updateRecord} = useRecordActions();
  const assignPart = roleId => updateRecord('plotParts', plotPart.id, {roleId});

  const handOverPart = async ([roleId]) => {
    const {isSuccess} = await assignPart(roleId);
    if (isSuccess) {
      showToast({
        message: t('plots.handOver.done', {name: rolesById[roleId].name}),
        actionLabel: t('trash.undo'),
        onAction: () => assignPart(plotPart.roleId),
      });
    }
  };

  return (
    <PlotRolePickerSheet
      {...sheetProps}
      plot={plot}
      title={t('plots.handOver.title')}
      onPick={handOverPart}
    />
  );
};

export default HandOverSheet;
