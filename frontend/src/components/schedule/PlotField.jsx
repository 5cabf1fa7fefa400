import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useRecord from '../../hooks/useRecord';
import useRecordsByField from '../../hooks/useRecordsByField';
import useSheetState from '../../hooks/useSheetState';
import {recordIcons} from '../../styles/tokens/icons';
import Field from '../common/forms/Field';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';

/** Edits the optional `plotId` of a schedule entry. */
const PlotField = ({control, scenarioId, label}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'plotId'});
  const {openSheet, sheetProps} = useSheetState();
  const plots = useRecordsByField('plots', 'scenarioId', scenarioId);
  const plot = useRecord('plots', field.value);

  return (
    <Field label={label} hint={t('schedule.editor.plotHint')}>
      <RowGroup>
        <ListRow
          title={plot?.title ?? t('schedule.editor.choosePlot')}
          titleColor={plot ? 'text' : 'textSubtle'}
          leading={<IconTile icon={recordIcons.plots} />}
          hasChevron={!field.value}
          onPress={openSheet}
          accessory={
            field.value && (
              <IconButton
                icon="xmark"
                variant="plain"
                label={t('schedule.editor.removePlot')}
                onPress={() => field.onChange(null)}
              />
            )
          }
        />
      </RowGroup>
      <RecordPickerSheet
        {...sheetProps}
        title={t('schedule.editor.choosePlot')}
        entityType="plots"
        records={plots}
        emptyMessage={t('plots.picker.noPlots')}
        onPick={([plotId]) => field.onChange(plotId)}
      />
    </Field>
  );
};

export default PlotField;
