import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import DraftButton from '../drafts/DraftButton';

/** The main action of an item's screen, which depends on its type. */
const ItemMainButton = ({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  switch (item.type) {
    case 'readAloud':
      return (
        <Button
          icon="expand"
          label={t('library.atTheTable')}
          onPress={() =>
            navigation.push('AtTheTable', {title: item.title, text: item.body})
          }
          style={layout.grow}
        />
      );
    case 'handout':
      return (
        <Button
          icon="eye"
          label={t('library.showToPlayers')}
          onPress={() => navigation.push('HandoutDisplay', {itemId: item.id})}
          style={layout.grow}
        />
      );
    default:
      return <DraftButton entityType="libraryItems" record={item} />;
  }
};

export default ItemMainButton;
