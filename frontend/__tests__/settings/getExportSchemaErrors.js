import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import exportSchema from '../../../docs/export.schema.json';

const validateExport = addFormats(new Ajv({strict: false})).compile(
  exportSchema,
);

const getExportSchemaErrors = exportDocument =>
  validateExport(exportDocument) ? [] : validateExport.errors;

export default getExportSchemaErrors;
