import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toastService';
import useErrorToast from '../useErrorToast';
import useIsOffline from '../useIsOffline';
import useLinkWriter from './useLinkWriter';

/** Links items to `linkTarget` (`{targetType, targetId}`) or unlinks them, with toasts. */
const useLinkActions = linkTarget => {
  const {t} = useTranslation();
  const writeLink = useLinkWriter();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const [isWriting, setIsWriting] = useState(false);

  const writeLinks = async (itemIds, isLinked, successToast) => {
    setIsWriting(true);
    try {
      for (const itemId of itemIds) {
        await writeLink({...linkTarget, itemId}, isLinked);
      }
      showToast(successToast);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsWriting(false);
    }
  };

  const linkItems = itemIds =>
    writeLinks(itemIds, true, {
      message: t('library.links.linked', {count: itemIds.length}),
    });

  const unlinkItem = item =>
    writeLinks([item.id], false, {
      message: t('library.links.unlinked'),
      actionLabel: t('trash.undo'),
      onAction: () => linkItems([item.id]),
    });

  return {linkItems, unlinkItem, isDisabled: isOffline || isWriting};
};

export default useLinkActions;
