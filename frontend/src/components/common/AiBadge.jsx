import {useTranslation} from 'react-i18next';
import Badge from './Badge';

const AiBadge = () => {
  const {t} = useTranslation();
  return (
    <Badge label={t('common.ai')} icon="wand-magic-sparkles" tone="highlight" />
  );
};

export default AiBadge;
