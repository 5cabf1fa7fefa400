import {useNavigation} from '@react-navigation/native';
import useRecordForm from '../useRecordForm';
import useLinkWriter from './useLinkWriter';

/**
 * The form of the library item editor. `linkChanges` is
 * `{[targetType]: {[targetId]: isLinked}}`: it holds only what the user changed,
 * so that saving keeps the links that were made elsewhere in the meantime.
 */
const useLibraryItemForm = ({itemId, type = 'npc', linkTarget}) => {
  const navigation = useNavigation();
  const writeLink = useLinkWriter();

  const saveLinks = async (item, {linkChanges}) => {
    for (const [targetType, changes] of Object.entries(linkChanges)) {
      for (const [targetId, isLinked] of Object.entries(changes)) {
        await writeLink({itemId: item.id, targetType, targetId}, isLinked);
      }
    }
  };

  const showNewItem = item =>
    navigation.replace('LibraryItemDetail', {itemId: item.id});

  return useRecordForm({
    entityType: 'libraryItems',
    recordId: itemId,
    defaultValues: {
      type,
      title: '',
      body: '',
      tags: [],
      aliases: [],
      // Part of the key under which the unsaved values of a new item are stored.
      linkTargetId: linkTarget?.targetId ?? null,
      linkChanges: {
        adventure: {},
        scenario: {},
        ...(linkTarget && {
          [linkTarget.targetType]: {[linkTarget.targetId]: true},
        }),
      },
    },
    afterSave: saveLinks,
    onSaved: itemId || linkTarget ? undefined : showNewItem,
  });
};

export default useLibraryItemForm;
