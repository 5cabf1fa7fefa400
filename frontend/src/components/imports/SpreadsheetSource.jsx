import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useIsOffline from '../../hooks/useIsOffline';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import ImportSource from './ImportSource';
import ImportTypeChip from './ImportTypeChip';

const HINT_ICONS = {headers: 'table-columns', preview: 'eye', repeat: 'rotate'};

const SpreadsheetSource = ({importFlow, onPaste}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {request, updateRequest, chooseFiles} = importFlow;
  return (
    <ImportSource
      icon="table"
      title={t('imports.spreadsheet.sourceTitle')}
      message={t(`imports.spreadsheet.rowFormats.${request.entityType}`)}
      hintIcons={HINT_ICONS}>
      <View style={layout.centered}>
        <ImportTypeChip request={request} onChange={updateRequest} />
      </View>
      <Button
        icon="file-import"
        label={t('imports.spreadsheet.chooseFile')}
        isDisabled={isOffline}
        onPress={chooseFiles}
      />
      <Button
        variant="secondary"
        icon="paste"
        label={t('imports.paste.title')}
        isDisabled={isOffline}
        onPress={onPaste}
      />
    </ImportSource>
  );
};

export default SpreadsheetSource;
