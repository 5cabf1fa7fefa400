import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import {applyColumnMapping} from '../../utilities/imports/columnMapping';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import ChoiceChip from './ChoiceChip';
import ColumnSection from './ColumnSection';
import ImportTypeChip from './ImportTypeChip';
import RowFilterChip from './RowFilterChip';

/** The type, row filter and column mapping of a previewed spreadsheet. */
const SpreadsheetOptions = ({importFlow}) => {
  const {t} = useTranslation();
  const {request, report} = importFlow;
  const columns = applyColumnMapping(report.columns, request.columnMapping);

  // The sheet stays the same when the type changes, because the filter refers to it.
  const updateRequest = changes =>
    importFlow.updateRequest({sheetIndex: report.sheetIndex, ...changes});

  return (
    <>
      <View style={layout.wrapRow}>
        <ImportTypeChip request={request} onChange={updateRequest} />
        {report.sheetNames.length > 1 && (
          <ChoiceChip
            title={t('imports.spreadsheet.sheet')}
            options={report.sheetNames.map((label, value) => ({
              label,
              value,
              icon: 'table',
            }))}
            value={report.sheetIndex}
            onChange={sheetIndex =>
              updateRequest({sheetIndex, columnMapping: null, rowFilter: null})
            }
          />
        )}
        <RowFilterChip
          key={report.sheetIndex}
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
