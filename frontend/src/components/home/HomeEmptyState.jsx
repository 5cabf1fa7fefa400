import isEmpty from 'lodash/isEmpty';
import {useTranslation} from 'react-i18next';
import useCreateActions from '../../hooks/home/useCreateActions';
import useImportExample from '../../hooks/examples/useImportExample';
import useIsOffline from '../../hooks/useIsOffline';
import useRecordMaps from '../../hooks/useRecordMaps';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import HomeTabEmptyState from './HomeTabEmptyState';

/** The first entity type gets the primary button. */
const OFFERED_ENTITY_TYPES = {
  campaigns: ['adventures', 'scenarios', 'campaigns'],
  adventures: ['adventures', 'scenarios'],
  scenarios: ['scenarios', 'adventures'],
};

const HomeEmptyState = ({entityType, onStartDraft}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const createActions = useCreateActions();
  const {importExample, isImporting} = useImportExample();
  const {campaigns, adventures, scenarios} = useRecordMaps();

  if (![campaigns, adventures, scenarios].every(isEmpty)) {
    return <HomeTabEmptyState entityType={entityType} />;
  }

  return (
    <EmptyState title={t('home.empty')}>
      {OFFERED_ENTITY_TYPES[entityType].map((offeredType, index) => (
        <Button
          key={offeredType}
          variant={index === 0 ? 'primary' : 'secondary'}
          isDisabled={isOffline}
          {...createActions[offeredType]}
        />
      ))}
      {entityType === 'adventures' && (
        <Button
          variant="text"
          isCompact
          icon="wand-magic-sparkles"
          iconColor="highlight"
          label={t('home.startFromDraft')}
          onPress={onStartDraft}
        />
      )}
      <Button
        variant="text"
        isCompact
        icon="book-open"
        iconColor="highlight"
        label={t('home.tryExample')}
        isLoading={isImporting}
        isDisabled={isOffline}
        onPress={importExample}
      />
    </EmptyState>
  );
};

export default HomeEmptyState;
