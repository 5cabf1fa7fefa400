import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useReadAloudFontSize from '../../hooks/library/useReadAloudFontSize';
import useStyles from '../../hooks/useStyles';
import {getBottomInsetStyle} from '../../styles/base/insets';
import layout from '../../styles/base/layout';
import atTheTableStyles from '../../styles/screens/atTheTable';
import {spacing} from '../../styles/tokens/spacing';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import Touchable from '../common/Touchable';

const FontSizeBar = () => {
  const {t} = useTranslation();
  const styles = useStyles(atTheTableStyles);
  const insets = useSafeAreaInsets();
  const {setFontSize, smallerSize, largerSize, fraction} =
    useReadAloudFontSize();

  const renderButton = (label, fontSize, letterStyle) => (
    <Touchable
      label={label}
      isDisabled={!fontSize}
      onPress={() => setFontSize(fontSize)}
      style={styles.fontSizeButton}>
      <AppText variant="heading" allowFontScaling={false} style={letterStyle}>
        A
      </AppText>
    </Touchable>
  );

  return (
    <View style={[styles.fontSizeBar, getBottomInsetStyle(insets, spacing.md)]}>
      {renderButton(t('library.smallerText'), smallerSize, styles.smallLetter)}
      <ProgressBar
        fraction={fraction}
        label={t('library.textSize')}
        style={layout.fill}
      />
      {renderButton(t('library.largerText'), largerSize, styles.largeLetter)}
    </View>
  );
};

export default FontSizeBar;
