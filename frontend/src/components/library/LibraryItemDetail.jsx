import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useTrackRecent from '../../hooks/search/useTrackRecent';
import useDeleteAction from '../../hooks/useDeleteAction';
import usePinAction from '../../hooks/usePinAction';
import useSheetState from '../../hooks/useSheetState';
import Card from '../common/Card';
import BottomBar from '../common/screen/BottomBar';
import DetailActions from '../common/screen/DetailActions';
import DetailScreen from '../common/screen/DetailScreen';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import AutoLinkProvider from '../markdown/AutoLinkProvider';
import PrintSheet from '../print/PrintSheet';
import AppearsInSection from './AppearsInSection';
import ItemBody from './ItemBody';
import ItemHeading from './ItemHeading';
import ItemMainButton from './ItemMainButton';
import NpcRelationshipsSection from './NpcRelationshipsSection';

const LibraryItemDetail = ({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const printSheet = useSheetState();
  const pinAction = usePinAction('libraryItems', item.id);
  const deleteAction = useDeleteAction('libraryItems', item);
  useTrackRecent('libraryItems', item.id);

  const printAction = {
    label: t('common.print'),
    icon: 'print',
    onPress: printSheet.openSheet,
  };

  return (
    <DetailScreen
      title={item.title}
      actions={
        <DetailActions
          onEdit={() => navigation.push('LibraryItemEditor', {itemId: item.id})}
          menuTitle={item.title}
          menuActions={[pinAction, printAction, deleteAction]}
        />
      }>
      <ScreenScrollView>
        <ItemHeading item={item} />
        <AutoLinkProvider>
          <Card tone={item.type === 'readAloud' ? 'highlight' : undefined}>
            <ItemBody text={item.body} />
          </Card>
        </AutoLinkProvider>
        <AppearsInSection itemId={item.id} />
        <NpcRelationshipsSection npcId={item.id} />
      </ScreenScrollView>
      <BottomBar>
        <ItemMainButton item={item} />
      </BottomBar>
      <PrintSheet
        entityType="libraryItems"
        record={item}
        {...printSheet.sheetProps}
      />
    </DetailScreen>
  );
};

export default LibraryItemDetail;
