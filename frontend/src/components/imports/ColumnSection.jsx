import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {
  assignField,
  isUnassignedColumn,
  partitionColumns,
} from '../../utilities/imports/columnMapping';
import {getColumnTitle} from '../../utilities/imports/importMessages';
import ExpandableRowGroup from '../common/ExpandableRowGroup';
import LinkButton from '../common/LinkButton';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import MappingRow from './MappingRow';

/** The columns of a spreadsheet. `onChange` receives the whole column mapping. */
const ColumnSection = ({columns, fieldNames, onChange}) => {
  const {t} = useTranslation();
  const [mainColumns, otherColumns] = partitionColumns(columns);
  const options = fieldNames.map(value => ({
    value,
    label: t(`imports.fields.${value}`),
    description:
      value === 'playerText' ? t('common.visibility.player') : undefined,
  }));

  const renderColumn = column => (
    <MappingRow
      key={column.index}
      title={getColumnTitle(t, column)}
      subtitle={column.sampleValue}
      options={options}
      selectedValues={compact([column.fieldName])}
      onChange={fieldName =>
        onChange(assignField(columns, other => other === column, fieldName))
      }
    />
  );

  return (
    <>
      <SectionHeader label={t('imports.columns')}>
        {columns.some(isUnassignedColumn) && (
          <LinkButton
            label={t('imports.ignoreUnknown')}
            onPress={() =>
              onChange(assignField(columns, isUnassignedColumn, null))
            }
          />
        )}
      </SectionHeader>
      {mainColumns.length > 0 && (
        <RowGroup>{mainColumns.map(renderColumn)}</RowGroup>
      )}
      {otherColumns.length > 0 && (
        <ExpandableRowGroup items={otherColumns} renderItem={renderColumn} />
      )}
    </>
  );
};

export default ColumnSection;
