import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import playerViewStyles from '../../styles/screens/playerView';
import {recordIcons} from '../../styles/tokens/icons';
import hasText from '../../utilities/hasText';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Markdown from '../markdown/Markdown';
import PlayerSheetSection from './PlayerSheetSection';

const FIELD_ICONS = {brief: 'id-card', goals: 'bullseye', secrets: 'key'};

/**
 * Shows a buildPlayerSheet result. It reads nothing from the store, so it cannot
 * show more than the allowlist, not even the colour of a secret faction.
 */
const PlayerSheet = ({sheet}) => {
  const {t} = useTranslation();
  const {name, playerText, optionalFields, factions, plotParts, relationships} =
    sheet;
  const isEmpty =
    !hasText(playerText) &&
    [optionalFields, factions, plotParts, relationships].flat().length === 0;

  return (
    <ScrollView contentContainerStyle={playerViewStyles.content}>
      <View style={playerViewStyles.heading}>
        <Avatar name={name} size={72} />
        <AppText variant="sectionLabel" color="highlight">
          {t('playerView.youAre')}
        </AppText>
        <AppText role="heading" variant="title" isCentered>
          {name}
        </AppText>
      </View>
      {isEmpty && (
        <AppText color="textSubtle" isCentered>
          {t('playerView.empty')}
        </AppText>
      )}
      {hasText(playerText) && <Markdown text={playerText} />}
      {optionalFields.map(({fieldName, text}) => (
        <PlayerSheetSection
          key={fieldName}
          label={t(`roles.fields.${fieldName}`)}
          icon={FIELD_ICONS[fieldName]}
          entries={[{id: fieldName, playerText: text}]}
        />
      ))}
      <PlayerSheetSection
        label={t('playerView.factions')}
        icon={recordIcons.factions}
        entries={factions}
      />
      <PlayerSheetSection
        label={t('playerView.plotParts')}
        icon={recordIcons.plotParts}
        entries={plotParts}
      />
      <PlayerSheetSection
        label={t('playerView.relationships')}
        icon={recordIcons.relationships}
        entries={relationships}
      />
    </ScrollView>
  );
};

export default PlayerSheet;
