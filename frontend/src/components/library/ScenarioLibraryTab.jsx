import {useTranslation} from 'react-i18next';
import useAddLinkMenu from '../../hooks/library/useAddLinkMenu';
import useLinkActions from '../../hooks/library/useLinkActions';
import useLinkedItems from '../../hooks/library/useLinkedItems';
import useSheetState from '../../hooks/useSheetState';
import {recordIcons} from '../../styles/tokens/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import FloatingButton from '../common/FloatingButton';
import IconButton from '../common/IconButton';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import ItemPickerSheet from './ItemPickerSheet';
import LibraryItemList from './LibraryItemList';

/** The Library tab of a scenario: its linked items. */
const ScenarioLibraryTab = ({scenarioId, filter, onFilterChange}) => {
  const {t} = useTranslation();
  const linkTarget = {targetType: 'scenario', targetId: scenarioId};
  const items = useLinkedItems(scenarioId);
  const {linkItems, unlinkItem, isDisabled} = useLinkActions(linkTarget);
  const pickerSheet = useSheetState();
  const showAddLinkMenu = useAddLinkMenu(linkTarget, pickerSheet.openSheet);

  const renderUnlinkButton = item => (
    <IconButton
      icon="link-slash"
      variant="plain"
      label={t('library.links.unlinkItem', {title: item.title})}
      isDisabled={isDisabled}
      onPress={() => unlinkItem(item)}
    />
  );

  return (
    <>
      {items.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={recordIcons.libraryItems}
            title={t('library.links.emptyTitle')}
            message={t('library.links.emptyMessage')}>
            <Button
              icon="link"
              label={t('library.links.add')}
              isDisabled={isDisabled}
              onPress={showAddLinkMenu}
            />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <>
          <LibraryItemList
            items={items}
            filter={filter}
            onFilterChange={onFilterChange}
            filterPlaceholder={t('library.filter.linked', {
              count: items.length,
            })}
            renderRowAccessory={renderUnlinkButton}
          />
          <FloatingButton
            label={t('library.links.add')}
            onPress={showAddLinkMenu}
          />
        </>
      )}
      <ItemPickerSheet
        targetId={scenarioId}
        onPick={linkItems}
        {...pickerSheet.sheetProps}
      />
    </>
  );
};

export default ScenarioLibraryTab;
