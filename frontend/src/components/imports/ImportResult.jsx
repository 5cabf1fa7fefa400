import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import BottomBar from '../common/screen/BottomBar';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import ImportOutcome from './ImportOutcome';

/** The last step of `importFlow`. "Import more" returns to the preview of the same files. */
const ImportResult = ({importFlow}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="check"
          title={t('imports.result.title')}
          message={t('imports.result.message')}
        />
        <ImportOutcome report={importFlow.result} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          variant="secondary"
          label={t('imports.result.importMore')}
          onPress={importFlow.reloadPreview}
          style={layout.grow}
        />
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          style={layout.grow}
        />
      </BottomBar>
    </>
  );
};

export default ImportResult;
