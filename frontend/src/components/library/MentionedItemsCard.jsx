import {useTranslation} from 'react-i18next';
import useMentionedItems from '../../hooks/library/useMentionedItems';
import Card from '../common/Card';
import LinkButton from '../common/LinkButton';
import SectionHeader from '../common/SectionHeader';
import ItemChips from './ItemChips';

/** Offers to link the library items that an adventure's text names. */
const MentionedItemsCard = ({adventure, linkedItems, isDisabled, onLink}) => {
  const {t} = useTranslation();
  const mentionedItems = useMentionedItems(adventure, linkedItems);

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
