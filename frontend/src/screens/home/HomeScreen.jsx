import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Screen from '../../components/common/screen/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import DraftSheet from '../../components/drafts/DraftSheet';
import CreateButton from '../../components/home/CreateButton';
import HomeHeader from '../../components/home/HomeHeader';
import HomeTabContent from '../../components/home/HomeTabContent';
import SyncNotices from '../../components/home/SyncNotices';
import SearchIndexer from '../../components/search/SearchIndexer';
import useHomeTab, {HOME_TABS} from '../../hooks/home/useHomeTab';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import {recordIcons} from '../../styles/tokens/icons';

const HomeScreen = () => {
  const {t} = useTranslation();
  const [activeTab, setActiveTab] = useHomeTab();
  const draftSheet = useSheetState();

  const tabOptions = HOME_TABS.map(entityType => ({
    value: entityType,
    label: t(`home.tabs.${entityType}`),
    icon: recordIcons[entityType],
  }));

  return (
    <Screen>
      <HomeHeader />
      <View style={layout.toolbar}>
        <SyncNotices />
        <SegmentedControl
          variant="primary"
          options={tabOptions}
          value={activeTab}
          onChange={setActiveTab}
        />
      </View>
      <HomeTabContent
        entityType={activeTab}
        onStartDraft={draftSheet.openSheet}
      />
      <CreateButton onStartDraft={draftSheet.openSheet} />
      <DraftSheet {...draftSheet.sheetProps} />
      <SearchIndexer />
    </Screen>
  );
};

export default HomeScreen;
