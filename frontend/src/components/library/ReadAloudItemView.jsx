import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useTrackRecent from '../../hooks/search/useTrackRecent';
import IconButton from '../common/IconButton';
import SearchButton from '../common/screen/SearchButton';
import ReadAloudView from './ReadAloudView';

/** A read-aloud item in large type, with a way to its tags, links and editor. */
const ReadAloudItemView = ({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useTrackRecent('libraryItems', item.id);

  return (
    <ReadAloudView title={item.title} text={item.body}>
      <SearchButton />
      <IconButton
        icon="circle-info"
        label={t('library.details')}
        onPress={() =>
          navigation.replace('LibraryItemDetail', {itemId: item.id})
        }
      />
    </ReadAloudView>
  );
};

export default ReadAloudItemView;
