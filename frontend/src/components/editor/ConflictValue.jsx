import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import editorStyles from '../../styles/components/editor';
import AppText from '../common/AppText';

const ConflictValue = ({label, labelColor, text}) => {
  const {t} = useTranslation();
  const styles = useStyles(editorStyles);

  return (
    <View accessible style={styles.conflictValue}>
      <AppText variant="sectionLabel" color={labelColor}>
        {label}
      </AppText>
      <AppText variant="secondary" color={text ? 'text' : 'textHint'}>
        {text || t('editor.conflict.empty')}
      </AppText>
    </View>
  );
};

export default ConflictValue;
