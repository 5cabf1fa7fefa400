import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../styles/tokens/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import Touchable from '../common/Touchable';
import Markdown from '../markdown/Markdown';

/** A role's secrets: hidden until tapped, and again when the screen is left. */
const SecretsCard = ({secrets}) => {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  return (
    <Card tone="accent">
      <Touchable
        label={isRevealed ? t('roles.hideSecrets') : t('roles.revealSecrets')}
        hitSlop={spacing.lg}
        onPress={() => setIsRevealed(!isRevealed)}>
        <SectionHeader
          label={t('roles.fields.secrets')}
          icon="lock"
          color="accent">
          <AppText variant="action" color="accent">
            {isRevealed ? t('roles.hide') : t('roles.reveal')}
          </AppText>
        </SectionHeader>
      </Touchable>
      {isRevealed && <Markdown text={secrets} />}
    </Card>
  );
};

export default SecretsCard;
