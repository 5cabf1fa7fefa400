import compact from 'lodash/compact';
import union from 'lodash/union';
import without from 'lodash/without';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toastService';
import applyOrder from '../../utilities/adventures/applyOrder';
import moveItem from '../../utilities/moveItem';
import useRecordActions from '../useRecordActions';
import useRecordMap from '../useRecordMap';

/**
 * The adventures of `campaign` in order, and the writes that change that list.
 *
 * Each write is a function from one `adventureOrder` to the next. It is shown
 * while it is pending, and the queue applies it to the newest stored order.
 * A failed write leaves the pending list, which rolls it back.
 */
const useCampaignAdventures = campaign => {
  const {t} = useTranslation();
  const adventuresById = useRecordMap('adventures');
  const {updateRecord} = useRecordActions();
  const [pendingUpdates, setPendingUpdates] = useState([]);

  const adventures = useMemo(() => {
    const ids = pendingUpdates.reduce(
      (order, updateOrder) => updateOrder(order),
      campaign.adventureOrder,
    );
    return compact(ids.map(id => adventuresById[id]));
  }, [adventuresById, campaign.adventureOrder, pendingUpdates]);

  const saveOrder = async updateOrder => {
    setPendingUpdates(updates => [...updates, updateOrder]);
    const outcome = await updateRecord('campaigns', campaign.id, stored => ({
      adventureOrder: updateOrder(stored.adventureOrder),
    }));
    setPendingUpdates(updates => without(updates, updateOrder));
    return outcome;
  };

  const linkAdventures = ids => saveOrder(order => union(order, ids));

  const moveAdventure = (fromIndex, toIndex) => {
    const requestedIds = moveItem(adventures, fromIndex, toIndex).map(
      ({id}) => id,
    );
    return saveOrder(order => applyOrder(order, requestedIds));
  };

  const unlinkAdventure = async ({id, title}) => {
    const {isSuccess} = await saveOrder(order => without(order, id));
    if (isSuccess) {
      showToast({message: t('campaigns.unlinked', {title})});
    }
  };

  return {adventures, linkAdventures, moveAdventure, unlinkAdventure};
};

export default useCampaignAdventures;
