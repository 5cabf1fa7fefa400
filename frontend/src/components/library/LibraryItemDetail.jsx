import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useTrackRecent from '../../hooks/search/useTrackRecent';
import useDeleteAction from '../../hooks/useDeleteAction';
import useSheetState from '../../hooks/useSheetState';
import Card from '../common/Card';
import DetailActions from '../common/screen/DetailActions';
import Screen from '../common/screen/Screen';
import ScreenHeader from '../common/screen/ScreenHeader';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import AutoLinkProvider from '../markdown/AutoLinkProvider';
import PrintSheet from '../print/PrintSheet';
import PinButton from '../search/PinButton';
import AppearsInSection from './AppearsInSection';
import ItemActionBar from './ItemActionBar';
import ItemBody from './ItemBody';
import ItemHeading from './ItemHeading';
import NpcRelationshipsSection from './NpcRelationshipsSection';

const LibraryItemDetail = ({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const printSheet = useSheetState();
  const deleteAction = useDeleteAction('libraryItems', item);
  useTrackRecent('libraryItems', item.id);

  const printAction = {
    label: t('common.print'),
    icon: 'print',
    onPress: printSheet.openSheet,
  };

  return (
    <Screen>
      <ScreenHeader>
        <PinButton entityType="libraryItems" recordId={item.id} />
        <DetailActions
          onEdit={() => navigation.push('LibraryItemEditor', {itemId: item.id})}
          menuTitle={item.title}
          menuActions={[printAction, deleteAction]}
        />
      </ScreenHeader>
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
      <ItemActionBar item={item} />
      <PrintSheet
        entityType="libraryItems"
        record={item}
        {...printSheet.sheetProps}
      />
    </Screen>
  );
};

export default LibraryItemDetail;
