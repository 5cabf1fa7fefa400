import xor from 'lodash/xor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import getRecordTitle from '../../../utilities/getRecordTitle';
import Button from '../Button';
import ListRow from '../ListRow';
import RecordIcon from '../RecordIcon';
import SelectableRow from '../SelectableRow';
import RecordPickerList from './RecordPickerList';
import Sheet from './Sheet';

/**
 * Picks one of `records`, or several with `allowMultiple`, and then closes.
 * `onPick` receives an array of ids in the order of selection. `children` stand
 * above the list.
 */
const RecordPickerSheet = ({
  entityType,
  records,
  getSubtitle,
  emptyMessage,
  allowMultiple = false,
  onPick,
  onClose,
  children,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const [selectedIds, setSelectedIds] = useState([]);

  const pickIds = ids => {
    onClose();
    onPick(ids);
  };

  const renderRow = record => {
    const rowProps = {
      title: getRecordTitle(record),
      subtitle: getSubtitle?.(record),
      leading: <RecordIcon entityType={entityType} record={record} />,
    };
    return allowMultiple ? (
      <SelectableRow
        {...rowProps}
        role="checkbox"
        isSelected={selectedIds.includes(record.id)}
        onPress={() => setSelectedIds(ids => xor(ids, [record.id]))}
      />
    ) : (
      <ListRow {...rowProps} onPress={() => pickIds([record.id])} />
    );
  };

  return (
    <Sheet
      {...sheetProps}
      hasList
      onClose={onClose}
      onHidden={() => setSelectedIds([])}
      footer={
        allowMultiple && (
          <Button
            label={
              selectedIds.length === 0
                ? t('common.add')
                : t('common.addSelected', {selectedCount: selectedIds.length})
            }
            isDisabled={selectedIds.length === 0}
            onPress={() => pickIds(selectedIds)}
          />
        )
      }>
      {children}
      <RecordPickerList
        entityType={entityType}
        records={records}
        emptyMessage={emptyMessage}
        renderRow={renderRow}
      />
    </Sheet>
  );
};

export default RecordPickerSheet;
