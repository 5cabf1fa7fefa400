import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import {countRecords, ENTITY_TYPES} from '../../utilities/entityTypes';
import {OFFLINE_EXPORT_NOTE} from '../../utilities/exportDocument';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import FileCard from '../imports/FileCard';

/** What an export file holds, by record type. */
const ExportContents = ({fileName, exportDocument, onReplace}) => {
  const {t, i18n} = useTranslation();
  const entityTypes = ENTITY_TYPES.filter(
    entityType => exportDocument[entityType]?.length > 0,
  );

  return (
    <>
      <FileCard
        icon="file-code"
        fileNames={[fileName]}
        subtitle={t('settings.import.recordCount', {
          count: countRecords(exportDocument),
        })}
        onReplace={onReplace}
      />
      {exportDocument.note === OFFLINE_EXPORT_NOTE && (
        <Notice icon="plane" message={t('settings.import.partial')} />
      )}
      <SectionHeader label={t('settings.import.contents')} />
      <RowGroup>
        {entityTypes.map(entityType => (
          <ListRow
            key={entityType}
            accessible
            leading={<IconTile icon={recordIcons[entityType]} size={30} />}
            title={t(`settings.entityTypes.${entityType}`, {
              count: exportDocument[entityType].length,
            })}
            trailing={
              <AppText color="textSubtle">
                {exportDocument[entityType].length.toLocaleString(
                  i18n.language,
                )}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
};

export default ExportContents;
