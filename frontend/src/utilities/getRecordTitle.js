/** Factions and roles have a `name`; the other named records have a `title`. */
const getRecordTitle = record => record.title ?? record.name;

export default getRecordTitle;
