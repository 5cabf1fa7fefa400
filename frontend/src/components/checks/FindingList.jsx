import xor from 'lodash/xor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import sortByRecordTitle from '../../utilities/sortByRecordTitle';
import LinkButton from '../common/LinkButton';
import ScreenSectionList from '../common/screen/ScreenSectionList';
import FindingRow from './FindingRow';
import PlayerCountRow from './PlayerCountRow';

const COLLAPSED_FINDING_COUNT = 5;

/** One section per check. A long one starts collapsed, so that it hides no other. */
const FindingList = ({checks, roleCount, ...listProps}) => {
  const {t} = useTranslation();
  const [expandedCheckIds, setExpandedCheckIds] = useState([]);

  const createSection = check => {
    const isExpanded = expandedCheckIds.includes(check.id);
    const findings = sortByRecordTitle(
      check.findings,
      finding => finding.record,
    );
    return {
      id: check.id,
      label: t(`checks.${check.id}.section`),
      accessory: findings.length > COLLAPSED_FINDING_COUNT && (
        <LinkButton
          label={
            isExpanded
              ? t('common.showLess')
              : t('checks.showAll', {findingCount: findings.length})
          }
          onPress={() => setExpandedCheckIds(xor(expandedCheckIds, [check.id]))}
        />
      ),
      items: isExpanded ? findings : findings.slice(0, COLLAPSED_FINDING_COUNT),
      renderItem: finding =>
        check.id === 'playerCount' ? (
          <PlayerCountRow scenario={finding.record} roleCount={roleCount} />
        ) : (
          <FindingRow check={check} finding={finding} />
        ),
    };
  };

  return (
    <ScreenSectionList sections={checks.map(createSection)} {...listProps} />
  );
};

export default FindingList;
