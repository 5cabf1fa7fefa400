import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {getColumnTitle} from '../../utilities/imports/importMessages';
import Button from '../common/Button';
import RowGroup from '../common/RowGroup';
import SelectableRow from '../common/SelectableRow';
import Sheet from '../common/sheets/Sheet';

const FilterValuesSheet = ({
  column,
  values,
  onChange,
  onApply,
  isVisible,
  onClose,
}) => {
  const {t} = useTranslation();
  const selectedOptions = column.filterOptions.filter(option =>
    values.includes(option.value),
  );

  const applyFilter = () => {
    onClose();
    onApply();
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={getColumnTitle(t, column)}
      footer={
        <Button
          label={t('imports.filter.apply', {
            count: sumBy(selectedOptions, 'rowCount'),
          })}
          isDisabled={values.length === 0}
          onPress={applyFilter}
        />
      }>
      <RowGroup>
        {column.filterOptions.map(({value, rowCount}) => (
          <SelectableRow
            key={value}
            role="checkbox"
            title={value || t('imports.filter.emptyValue')}
            subtitle={t('imports.counts.row', {count: rowCount})}
            isSelected={values.includes(value)}
            onPress={() => onChange(xor(values, [value]))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default FilterValuesSheet;
