import MarkdownImportScreen from '../screens/imports/MarkdownImportScreen';
import SpreadsheetImportScreen from '../screens/imports/SpreadsheetImportScreen';

export default {
  MarkdownImport: {component: MarkdownImportScreen},
  SpreadsheetImport: {component: SpreadsheetImportScreen},
};
