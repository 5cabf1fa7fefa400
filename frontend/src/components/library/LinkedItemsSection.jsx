import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useAddLinkMenu from '../../hooks/library/useAddLinkMenu';
import useLinkActions from '../../hooks/library/useLinkActions';
import useLinkedItems from '../../hooks/library/useLinkedItems';
import useRecord from '../../hooks/useRecord';
import useRecordPreview from '../../hooks/useRecordPreview';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import libraryStyles from '../../styles/components/library';
import AppText from '../common/AppText';
import LinkButton from '../common/LinkButton';
import SectionHeader from '../common/SectionHeader';
import ItemChips from './ItemChips';
import ItemPickerSheet from './ItemPickerSheet';
import MentionedItemsCard from './MentionedItemsCard';

/** The linked items of a target as chips. It belongs below an AutoLinkProvider. */
const LinkedItemsSection = ({targetType, targetId}) => {
  const {t} = useTranslation();
  const linkTarget = {targetType, targetId};
  const adventure = useRecord('adventures', targetId);
  const items = useLinkedItems(targetId);
  const {linkItems, unlinkItem, isDisabled} = useLinkActions(linkTarget);
  const openPreview = useRecordPreview();
  const pickerSheet = useSheetState();
  const showAddLinkMenu = useAddLinkMenu(linkTarget, pickerSheet.openSheet);
  const [isUnlinking, setIsUnlinking] = useState(false);

  const getChipProps = item =>
    isUnlinking
      ? {
          accessibilityLabel: t('library.links.unlinkItem', {
            title: item.title,
          }),
          trailingIcon: 'xmark',
          isDisabled,
          onPress: () => unlinkItem(item),
        }
      : {onPress: () => openPreview('libraryItems', item.id)};

  return (
    <View style={layout.tightStack}>
      <SectionHeader label={t('library.links.title')}>
        {isUnlinking ? (
          <LinkButton
            label={t('common.done')}
            onPress={() => setIsUnlinking(false)}
          />
        ) : (
          <View style={libraryStyles.sectionActions}>
            {items.length > 0 && (
              <LinkButton
                label={t('library.links.unlink')}
                isDisabled={isDisabled}
                onPress={() => setIsUnlinking(true)}
              />
            )}
            <LinkButton
              label={t('common.add')}
              accessibilityLabel={t('library.links.add')}
              isDisabled={isDisabled}
              onPress={showAddLinkMenu}
            />
          </View>
        )}
      </SectionHeader>
      {items.length === 0 ? (
        <AppText variant="secondary" color="textHint">
          {t('library.links.emptyMessage')}
        </AppText>
      ) : (
        <ItemChips items={items} getChipProps={getChipProps} />
      )}
      {adventure && !isUnlinking && (
        <MentionedItemsCard
          adventure={adventure}
          linkedItems={items}
          isDisabled={isDisabled}
          onLink={linkItems}
        />
      )}
      <ItemPickerSheet
        targetId={targetId}
        onPick={linkItems}
        {...pickerSheet.sheetProps}
      />
    </View>
  );
};

export default LinkedItemsSection;
