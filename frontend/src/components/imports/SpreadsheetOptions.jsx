import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import {applyColumnMapping} from '../../utilities/imports/columnMapping';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import ColumnSection from './ColumnSection';
import ImportTypeChip from './ImportTypeChip';
import RowFilterChip from './RowFilterChip';

/** The type, row filter and column mapping of a previewed spreadsheet. */
const SpreadsheetOptions = ({importFlow}) => {
  const {t} = useTranslation();
  const {request, report, updateRequest} = importFlow;
  const columns = applyColumnMapping(report.columns, request.columnMapping);
  return (
    <>
      <View style={layout.wrapRow}>
        <ImportTypeChip request={request} onChange={updateRequest} />
        <RowFilterChip
          columns={columns}
          report={report}
          rowFilter={request.rowFilter}
          onChange={rowFilter => updateRequest({rowFilter})}
        />
      </View>
      {report.missingFieldNames.map(fieldName => (
        <Notice
          key={fieldName}
          icon="circle-question"
          message={t('imports.spreadsheet.missingField', {
            field: t(`imports.fields.${fieldName}`),
          })}
        />
      ))}
      <ColumnSection
        columns={columns}
        fieldNames={report.fieldNames}
        onChange={columnMapping => updateRequest({columnMapping})}
      />
      {report.headerRowNumber > 1 && (
        <AppText variant="caption" color="textHint">
          {t('imports.spreadsheet.headerRow', {number: report.headerRowNumber})}
        </AppText>
      )}
    </>
  );
};

export default SpreadsheetOptions;
