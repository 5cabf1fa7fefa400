import {useTranslation} from 'react-i18next';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const ChangedFieldSection = ({changedFields}) => {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader label={t('imports.outcome.changedFields')} />
      <RowGroup>
        {changedFields.map(({fieldName, recordCount, sampleNames}) => (
          <ListRow
            key={fieldName}
            title={t(`imports.fields.${fieldName}`)}
            subtitle={`${sampleNames.join(', ')}${recordCount > sampleNames.length ? ', …' : ''}`}
            subtitleLineCount={2}
            trailing={
              <AppText variant="rowTitle" color="textSubtle">
                {recordCount}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
};

export default ChangedFieldSection;
