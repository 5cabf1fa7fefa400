import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import printStyles from '../../styles/components/print';
import {DOCUMENT_TYPES} from '../../utilities/print/documentTypes';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import DocumentThumbnail from './DocumentThumbnail';

/** Says what the selected document holds, and warns if players must not see it. */
const DocumentSummary = ({documentType, entityType, title}) => {
  const {t} = useTranslation();
  return (
    <View style={layout.wideRow}>
      <DocumentThumbnail documentType={documentType} />
      <View style={printStyles.summaryText}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSubtle">
          {t(`print.documents.${documentType}.description`, {
            context: entityType,
          })}
        </AppText>
        {DOCUMENT_TYPES[documentType].isOrganizerOnly && (
          <Badge
            tone="accent"
            icon="lock"
            label={t('common.visibility.organizer')}
          />
        )}
      </View>
    </View>
  );
};

export default DocumentSummary;
