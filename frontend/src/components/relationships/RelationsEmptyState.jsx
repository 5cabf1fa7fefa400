import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import {recordIcons} from '../../styles/tokens/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import ImportSpreadsheetButton from '../scenarios/ImportSpreadsheetButton';
import NewRelationshipButton from './NewRelationshipButton';

const RelationsEmptyState = ({scenarioId, roles}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasRoles = roles.length > 0;

  return (
    <ScreenScrollView>
      <EmptyState
        icon={recordIcons.relationships}
        title={t('relationships.empty.title')}
        message={
          hasRoles
            ? t('relationships.empty.message')
            : t('relationships.empty.needsRoles')
        }>
        {hasRoles ? (
          <NewRelationshipButton roles={roles} />
        ) : (
          <Button
            icon="plus"
            label={t('roles.new')}
            isDisabled={isOffline}
            onPress={() => navigation.push('RoleEditor', {scenarioId})}
          />
        )}
        <ImportSpreadsheetButton
          importType={hasRoles ? 'relationship' : 'role'}
          scenarioId={scenarioId}
        />
      </EmptyState>
    </ScreenScrollView>
  );
};

export default RelationsEmptyState;
