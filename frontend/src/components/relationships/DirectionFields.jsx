import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import relationshipStyles from '../../styles/components/relationships';
import TextField from '../common/forms/TextField';
import DirectionHeading from './DirectionHeading';

const DirectionFields = ({control, source, target}) => {
  const {t} = useTranslation();
  return (
    <View style={relationshipStyles.directionFields}>
      <DirectionHeading source={source} target={target} />
      <TextField
        control={control}
        name="playerText"
        label={t('relationships.playerText')}
        accessibilityLabel={t('relationships.playerTextOf', {
          name: source.name,
        })}
        visibility="player"
        isMarkdown
      />
      <TextField
        control={control}
        name="organizerNotes"
        label={t('roles.fields.organizerNotes')}
        accessibilityLabel={t('relationships.organizerNotesOf', {
          name: source.name,
        })}
        visibility="organizer"
        isMarkdown
      />
    </View>
  );
};

export default DirectionFields;
