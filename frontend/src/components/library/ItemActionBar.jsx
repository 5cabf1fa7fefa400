import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import BottomBar from '../common/screen/BottomBar';
import DraftButton from '../drafts/DraftButton';
import DraftSheet from '../drafts/DraftSheet';

/** The main action of an item's screen, which depends on its type. */
const ItemActionBar = ({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draftSheet = useSheetState();

  switch (item.type) {
    case 'readAloud':
      return (
        <BottomBar>
          <Button
            icon="expand"
            label={t('library.atTheTable')}
            onPress={() =>
              navigation.push('AtTheTable', {
                title: item.title,
                text: item.body,
              })
            }
            style={layout.grow}
          />
        </BottomBar>
      );
    case 'handout':
      return (
        <BottomBar>
          <Button
            icon="eye"
            label={t('library.showToPlayers')}
            onPress={() => navigation.push('HandoutDisplay', {itemId: item.id})}
            style={layout.grow}
          />
        </BottomBar>
      );
    default:
      return (
        <>
          <BottomBar>
            <DraftButton onPress={draftSheet.openSheet} />
          </BottomBar>
          <DraftSheet
            source={{entityType: 'libraryItems', record: item}}
            {...draftSheet.sheetProps}
          />
        </>
      );
  }
};

export default ItemActionBar;
