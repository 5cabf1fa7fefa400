import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDialogs from '../../hooks/useDialogs';
import useSheetState from '../../hooks/useSheetState';
import {getColumnTitle} from '../../utilities/imports/importMessages';
import Chip from '../common/Chip';
import FilterValuesSheet from './FilterValuesSheet';

/** Chooses a column, then the values of the rows to keep. */
const RowFilterChip = ({columns, report, rowFilter, onChange}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const {openSheet, sheetProps} = useSheetState();
  const [draftFilter, setDraftFilter] = useState(null);

  const getColumnAction = column => {
    const isSelected = column.index === rowFilter?.columnIndex;
    return {
      label: getColumnTitle(t, column),
      description: column.sampleValue,
      isSelected,
      onPress: () => {
        setDraftFilter(
          isSelected ? rowFilter : {columnIndex: column.index, values: []},
        );
        openSheet();
      },
    };
  };

  const chooseColumn = () =>
    showActionSheet({
      title: t('imports.filter.title'),
      message: t('imports.filter.message'),
      actions: [
        {
          label: t('imports.filter.allRows'),
          isSelected: !rowFilter,
          onPress: () => onChange(null),
        },
        ...columns
          .filter(column => column.filterOptions.length > 1)
          .map(getColumnAction),
      ],
    });

  return (
    <>
      <Chip
        role="button"
        icon="filter"
        label={
          rowFilter
            ? t('imports.filter.someRows', {
                filteredRowCount: report.filteredRowCount,
                rowCount: report.rowCount,
              })
            : t('imports.filter.allRows')
        }
        trailingIcon="chevron-down"
        isSelected={Boolean(rowFilter)}
        onPress={chooseColumn}
      />
      {draftFilter && (
        <FilterValuesSheet
          {...sheetProps}
          column={columns[draftFilter.columnIndex]}
          values={draftFilter.values}
          onChange={values => setDraftFilter({...draftFilter, values})}
          onApply={() => onChange(draftFilter)}
        />
      )}
    </>
  );
};

export default RowFilterChip;
