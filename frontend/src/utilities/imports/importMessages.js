export const getColumnTitle = (t, {header, index}) =>
  header || t('imports.columnNumber', {number: index + 1});

/** Returns why a row or file of an import report was skipped. */
export const getSkipReason = (t, {code, name, fieldName}) =>
  t(`imports.skipReasons.${code}`, {
    name,
    field: fieldName && t(`imports.fields.${fieldName}`),
  });

/** Returns what a file holds, as in "214 roles · 9 factions". */
export const describeFileContent = (t, report, recordKind) => {
  const count =
    report.createdCount + report.updatedCount + report.unchangedCount;
  const records = t(`imports.counts.${recordKind}`, {count});
  return report.factionCount > 0
    ? `${records} · ${t('imports.counts.faction', {count: report.factionCount})}`
    : records;
};
