import {useTranslation} from 'react-i18next';
import AppText from '../../components/common/AppText';
import FactionShield from '../../components/common/FactionShield';
import ReorderableList from '../../components/common/screen/ReorderableList';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import useFactionOrder from '../../hooks/scenarios/useFactionOrder';
import useOpenRecord from '../../hooks/useOpenRecord';
import layout from '../../styles/base/layout';

const FactionOrderScreen = ({route}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {factions, moveFaction} = useFactionOrder(route.params.scenarioId);

  const getRowProps = faction => ({
    leading: <FactionShield faction={faction} />,
    title: faction.name,
    subtitle: faction.isSecret && t('factions.secret'),
    onPress: () => openRecord('factions', faction),
  });

  return (
    <Screen>
      <ScreenHeader title={t('factions.reorder')} />
      <ReorderableList
        items={factions}
        getRowProps={getRowProps}
        onMove={moveFaction}
        ListHeaderComponent={
          <AppText
            variant="secondary"
            color="textSubtle"
            style={layout.listItem}>
            {t('factions.reorderHint')}
          </AppText>
        }
      />
    </Screen>
  );
};

export default FactionOrderScreen;
