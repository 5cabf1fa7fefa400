import {useTranslation} from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

const NoMatches = ({onClearFilters}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnifying-glass"
      title={t('common.noMatches')}
      message={t('common.noMatchesMessage')}>
      {onClearFilters && (
        <Button
          variant="secondary"
          label={t('common.clearFilters')}
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
};

export default NoMatches;
