import differenceBy from 'lodash/differenceBy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useLinkedItems from '../../hooks/library/useLinkedItems';
import useRecordList from '../../hooks/useRecordList';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';

/** Picks among the library items that are not linked to `targetId` yet. */
const ItemPickerSheet = ({targetId, ...pickerProps}) => {
  const {t} = useTranslation();
  const items = useRecordList('libraryItems');
  const linkedItems = useLinkedItems(targetId);
  const unlinkedItems = useMemo(
    () => differenceBy(items, linkedItems, 'id'),
    [items, linkedItems],
  );

  return (
    <RecordPickerSheet
      allowMultiple
      title={t('library.links.pickExisting')}
      entityType="libraryItems"
      records={unlinkedItems}
      getSubtitle={item =>
        [t(`library.type.${item.type}`), ...item.tags].join(' · ')
      }
      emptyMessage={t('library.links.nothingToLink')}
      {...pickerProps}
    />
  );
};

export default ItemPickerSheet;
