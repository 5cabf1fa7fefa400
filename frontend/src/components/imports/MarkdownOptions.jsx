import {useTranslation} from 'react-i18next';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import DirectorySection from './DirectorySection';

/** The options for previewed notes, and what the conversion leaves out. */
const MarkdownOptions = ({importFlow}) => {
  const {t} = useTranslation();
  const {request, report, updateRequest} = importFlow;
  const omissions = Object.entries({
    embed: report.omittedEmbedCount,
    query: report.omittedQueryCount,
    comment: report.omittedCommentCount,
  })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`imports.counts.${kind}`, {count}));
  const replaceEdits = Boolean(request.replaceEdits);
  const hasSkippedEdits = report.skippedFiles.some(
    ({code}) => code === 'edited_in_app',
  );

  return (
    <>
      {omissions.length > 0 && (
        <Notice
          tone="neutral"
          icon="circle-info"
          message={t('imports.markdown.omitted', {
            omissions: omissions.join(', '),
          })}
        />
      )}
      {report.directories.length > 0 && (
        <DirectorySection
          directories={report.directories}
          typeMapping={request.typeMapping}
          onChange={typeMapping => updateRequest({typeMapping})}
        />
      )}
      {(hasSkippedEdits || replaceEdits) && (
        <RowGroup>
          <SwitchRow
            title={t('imports.markdown.replaceEdits')}
            subtitle={t('imports.markdown.replaceEditsHint')}
            value={replaceEdits}
            onChange={value => updateRequest({replaceEdits: value})}
          />
        </RowGroup>
      )}
    </>
  );
};

export default MarkdownOptions;
