import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useDateFormat from '../../hooks/useDateFormat';
import layout from '../../styles/base/layout';
import AiBadge from '../common/AiBadge';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import DetailHeading from '../common/screen/DetailHeading';

/** The title, type, aliases and tags at the top of an item's screen. */
const ItemHeading = ({item}) => {
  const {t} = useTranslation();
  const {formatEditedDate} = useDateFormat();

  return (
    <>
      <DetailHeading
        entityType="libraryItems"
        record={item}
        subtitle={`${t(`library.type.${item.type}`)} · ${formatEditedDate(item.updatedAt)}`}
        badge={item.aiGenerated && <AiBadge />}
      />
      {item.aliases.length > 0 && (
        <AppText variant="secondary" color="textSubtle">
          {t('library.alsoKnownAs', {aliases: item.aliases.join(', ')})}
        </AppText>
      )}
      {item.tags.length > 0 && (
        <View style={layout.wrapRow}>
          {item.tags.map((tag, index) => (
            <Badge key={index} icon="tag" label={tag} />
          ))}
        </View>
      )}
    </>
  );
};

export default ItemHeading;
