import {useTranslation} from 'react-i18next';
import useAdventureKindLabel from '../../hooks/adventures/useAdventureKindLabel';
import CoverCard from '../common/covers/CoverCard';

const AdventureCard = ({adventure}) => {
  const {t} = useTranslation();
  const kindLabel = useAdventureKindLabel(adventure);
  const count = adventure.scenes.length;

  return (
    <CoverCard
      entityType="adventures"
      record={adventure}
      details={[kindLabel, t('adventures.sceneCount', {count})]}
    />
  );
};

export default AdventureCard;
