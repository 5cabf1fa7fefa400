import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useRecord from '../../hooks/useRecord';
import hasText from '../../utilities/hasText';
import AppText from '../common/AppText';
import SectionHeader from '../common/SectionHeader';
import Markdown from './Markdown';
import PreviewHeading from './PreviewHeading';

// Secrets stay on the role's own screen, where they are hidden until tapped.
const PREVIEW_FIELD_NAMES = ['brief', 'goals', 'playerText'];

const RolePreview = ({role}) => {
  const {t} = useTranslation();
  const faction = useRecord('factions', role.factionId);
  const fieldNames = PREVIEW_FIELD_NAMES.filter(fieldName =>
    hasText(role[fieldName]),
  );

  return (
    <>
      <PreviewHeading
        entityType="roles"
        record={role}
        details={[t('prose.role'), faction?.name, role.playerName]}
      />
      {fieldNames.map(fieldName => (
        <View key={fieldName}>
          <SectionHeader label={t(`roles.fields.${fieldName}`)} />
          <Markdown text={role[fieldName]} />
        </View>
      ))}
      {fieldNames.length === 0 && (
        <AppText color="textHint">{t('prose.noText')}</AppText>
      )}
    </>
  );
};

export default RolePreview;
