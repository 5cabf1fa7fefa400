import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useDialogs from '../../hooks/useDialogs';
import useIsOffline from '../../hooks/useIsOffline';
import useOpenRecord from '../../hooks/useOpenRecord';
import useRecord from '../../hooks/useRecord';
import useRecordActions from '../../hooks/useRecordActions';
import layout from '../../styles/base/layout';
import plotStyles from '../../styles/components/plots';
import hasText from '../../utilities/hasText';
import IconButton from '../common/IconButton';
import LinkButton from '../common/LinkButton';
import ListRow from '../common/ListRow';
import RoleAvatar from '../common/RoleAvatar';
import Markdown from '../markdown/Markdown';

/** A role's part in a plot, with the version that its player is told. */
const PlotPartRow = ({role, plotPart, onHandOver}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const openRecord = useOpenRecord();
  const {showActionSheet} = useDialogs();
  const {deleteRecord} = useRecordActions();
  const faction = useRecord('factions', role.factionId);
  const isWritten = hasText(plotPart.playerText);
  const editPart = () =>
    navigation.push('PlotPartEditor', {
      plotPartId: plotPart.id,
      plotId: plotPart.plotId,
      roleId: role.id,
    });

  const showActions = () =>
    showActionSheet({
      title: role.name,
      actions: [
        {label: t('plots.part.edit'), icon: 'pen', onPress: editPart},
        {
          label: t('plots.handOver.action'),
          icon: 'right-left',
          onPress: () => onHandOver(plotPart),
        },
        {
          label: t('plots.part.remove'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => deleteRecord('plotParts', plotPart.id),
        },
      ],
    });

  return (
    <>
      <ListRow
        title={role.name}
        subtitle={
          isWritten
            ? compact([faction?.name, role.playerName]).join(' · ')
            : t('plots.part.notTold')
        }
        leading={<RoleAvatar role={role} />}
        onPress={() => openRecord('roles', role)}
        accessory={
          <View style={layout.wideRow}>
            {!isWritten && (
              <LinkButton
                label={t('plots.part.write')}
                accessibilityLabel={t('plots.part.writeFor', {name: role.name})}
                isDisabled={isOffline}
                onPress={editPart}
              />
            )}
            <IconButton
              icon="ellipsis"
              variant="plain"
              label={t('plots.part.actionsFor', {name: role.name})}
              isDisabled={isOffline}
              onPress={showActions}
            />
          </View>
        }
      />
      {isWritten && (
        <View style={plotStyles.partText}>
          <Markdown text={plotPart.playerText} />
        </View>
      )}
    </>
  );
};

export default PlotPartRow;
