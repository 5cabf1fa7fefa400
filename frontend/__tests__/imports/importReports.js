const SUMMARY = {
  createdCount: 2,
  updatedCount: 0,
  unchangedCount: 0,
  changedFields: [],
};

const buildColumn = (header, fieldName, values) => ({
  header,
  fieldName,
  sampleValue: '',
  isUnknown: false,
  filterOptions: [],
  ...values,
});

export const buildSpreadsheetReport = values => ({
  ...SUMMARY,
  sheetNames: [''],
  sheetIndex: 0,
  columns: [
    buildColumn('Rolle', 'name', {sampleValue: 'Edda Thorne'}),
    buildColumn('Costume', 'organizerNotes', {isUnknown: true}),
    buildColumn('Cast', 'organizerNotes', {
      isUnknown: true,
      filterOptions: [
        {value: 'yes', rowCount: 1},
        {value: 'no', rowCount: 1},
      ],
    }),
  ],
  fieldNames: ['name', 'goals', 'organizerNotes'],
  missingFieldNames: [],
  headerRowNumber: 1,
  rowCount: 2,
  filteredRowCount: 2,
  factionCount: 1,
  skippedRows: [],
  ...values,
});

export const buildMarkdownReport = values => ({
  ...SUMMARY,
  directories: [{path: 'World/Folk', noteCount: 2, recordTypes: ['handout']}],
  omittedEmbedCount: 0,
  omittedQueryCount: 0,
  omittedCommentCount: 0,
  skippedFiles: [],
  ...values,
});
