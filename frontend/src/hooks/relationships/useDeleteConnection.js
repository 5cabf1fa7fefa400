import {useTranslation} from 'react-i18next';
import useDialogs from '../useDialogs';
import useRecordActions from '../useRecordActions';

/** Returns a function that asks which directions of a connection to delete. */
const useDeleteConnection = () => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const {deleteRecords} = useRecordActions();

  const createAction = (label, relationships) => ({
    label,
    icon: 'trash',
    isDestructive: true,
    onPress: () =>
      deleteRecords(
        'relationships',
        relationships.map(({id}) => id),
      ),
  });

  return ({source, target, outgoing, incoming}) =>
    showActionSheet({
      title: t('relationships.delete.title'),
      message: t('common.deleteMessage'),
      actions:
        outgoing && incoming
          ? [
              createAction(t('relationships.delete.bothSides'), [
                outgoing,
                incoming,
              ]),
              createAction(
                t('relationships.delete.oneSide', {name: source.name}),
                [outgoing],
              ),
              createAction(
                t('relationships.delete.oneSide', {name: target.name}),
                [incoming],
              ),
            ]
          : [createAction(t('common.delete'), [outgoing ?? incoming])],
    });
};

export default useDeleteConnection;
