import {useTranslation} from 'react-i18next';
import useFactions from '../../hooks/scenarios/useFactions';
import {UNASSIGNED_GROUP_ID} from '../../utilities/roles/roleGroups';
import FactionShield from '../common/FactionShield';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/sheets/Sheet';

/** Asks where to move roles. `onPick` receives a faction, or null for none. */
const FactionPickerSheet = ({scenarioId, onPick, isVisible, onClose}) => {
  const {t} = useTranslation();
  const factions = useFactions(scenarioId);

  const pickFaction = faction => {
    onClose();
    onPick(faction);
  };

  return (
    <Sheet
      title={t('roles.moveToFaction')}
      isVisible={isVisible}
      onClose={onClose}>
      <RowGroup>
        {[...factions, null].map(faction => (
          <ListRow
            key={faction?.id ?? UNASSIGNED_GROUP_ID}
            leading={<FactionShield faction={faction} size={32} />}
            title={faction?.name ?? t('factions.unassigned')}
            onPress={() => pickFaction(faction)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default FactionPickerSheet;
