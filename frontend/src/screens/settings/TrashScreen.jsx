import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import GroupedRow from '../../components/common/GroupedRow';
import BottomBar from '../../components/common/screen/BottomBar';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ScreenList from '../../components/common/screen/ScreenList';
import ErrorNotice from '../../components/settings/ErrorNotice';
import TrashEmptyState from '../../components/settings/TrashEmptyState';
import TrashEntryRow from '../../components/settings/TrashEntryRow';
import useTrashActions from '../../hooks/settings/useTrashActions';
import useTrashEntries from '../../hooks/settings/useTrashEntries';
import useIsOffline from '../../hooks/useIsOffline';
import layout from '../../styles/base/layout';

const TrashScreen = () => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {entries, error, hasNextPage, loadNextPage, reloadEntries} =
    useTrashEntries();
  const {restoringId, purgeEntries, restoreEntry} =
    useTrashActions(reloadEntries);
  const hasEntries = entries?.length > 0;
  const isDisabled = isOffline || restoringId !== null;

  const renderEntry = ({item: entry, index}) => (
    <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
      <TrashEntryRow
        entry={entry}
        isDisabled={isDisabled}
        isRestoring={entry.id === restoringId}
        onRestore={() => restoreEntry(entry.id)}
      />
    </GroupedRow>
  );

  return (
    <Screen>
      <ScreenHeader title={t('trash.title')} />
      <ScreenList
        data={entries ?? []}
        renderItem={renderEntry}
        onEndReached={hasNextPage ? loadNextPage : undefined}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            {error && (
              <ErrorNotice
                error={error}
                actionLabel={t('common.retry')}
                onAction={reloadEntries}
              />
            )}
            {hasEntries && (
              <AppText variant="secondary" color="textSubtle">
                {t('trash.retention')}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          error ? null : <TrashEmptyState isLoaded={entries !== null} />
        }
      />
      {hasEntries && (
        <BottomBar>
          <Button
            variant="danger"
            icon="trash"
            label={t('trash.emptyNow')}
            isDisabled={isDisabled}
            style={layout.grow}
            onPress={purgeEntries}
          />
        </BottomBar>
      )}
    </Screen>
  );
};

export default TrashScreen;
