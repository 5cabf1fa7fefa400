import {useTranslation} from 'react-i18next';
import useOpenFinding from '../../hooks/checks/useOpenFinding';
import useIsOffline from '../../hooks/useIsOffline';
import useRecord from '../../hooks/useRecord';
import getRecordTitle from '../../utilities/getRecordTitle';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';

const FindingRow = ({check, finding}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const openFinding = useOpenFinding();
  const otherRole = useRecord('roles', finding.otherRoleId);
  const hasWriteLabel = Boolean(otherRole) && !isOffline;

  return (
    <ListRow
      title={getRecordTitle(finding.record)}
      subtitle={t(`checks.${check.id}.finding`, {name: otherRole?.name})}
      subtitleLineCount={2}
      leading={
        <RecordIcon entityType={check.entityType} record={finding.record} />
      }
      trailing={
        hasWriteLabel && (
          <AppText variant="action" color="accent">
            {t('checks.write')}
          </AppText>
        )
      }
      hasChevron={!hasWriteLabel}
      onPress={() => openFinding(check, finding)}
    />
  );
};

export default FindingRow;
