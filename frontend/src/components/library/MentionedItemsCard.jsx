import differenceBy from 'lodash/differenceBy';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useRecordList from '../../hooks/useRecordList';
import findMentionedItems from '../../utilities/library/findMentionedItems';
import Card from '../common/Card';
import LinkButton from '../common/LinkButton';
import SectionHeader from '../common/SectionHeader';
import ItemChips from './ItemChips';

/** Offers to link the library items that an adventure's text names. */
const MentionedItemsCard = ({adventure, linkedItems, isDisabled, onLink}) => {
  const {t} = useTranslation();
  // Deferred, so that the screen shows before a large library is scanned.
  const items = useDeferredValue(useRecordList('libraryItems'), []);
  // Linked items come first, so that their namesakes are not offered.
  const mentionedItems = useMemo(
    () =>
      differenceBy(
        findMentionedItems(adventure, [...linkedItems, ...items]),
        linkedItems,
        'id',
      ),
    [adventure, items, linkedItems],
  );

  if (mentionedItems.length === 0) {
    return null;
  }

  return (
    <Card>
      <SectionHeader
        label={t('library.links.mentioned')}
        icon="lightbulb"
        color="highlight">
        {mentionedItems.length > 1 && (
          <LinkButton
            label={t('library.links.linkAll')}
            isDisabled={isDisabled}
            onPress={() => onLink(mentionedItems.map(item => item.id))}
          />
        )}
      </SectionHeader>
      <ItemChips
        items={mentionedItems}
        getChipProps={item => ({
          accessibilityLabel: t('library.links.linkItem', {title: item.title}),
          trailingIcon: 'plus',
          isDisabled,
          onPress: () => onLink([item.id]),
        })}
      />
    </Card>
  );
};

export default MentionedItemsCard;
