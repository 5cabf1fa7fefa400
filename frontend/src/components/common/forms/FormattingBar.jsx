import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../../hooks/useStyles';
import {getBottomInsetStyle} from '../../../styles/base/insets';
import fieldStyles from '../../../styles/components/fields';
import IconButton from '../IconButton';

const FORMAT_ICONS = {
  bold: 'bold',
  italic: 'italic',
  heading: 'heading',
  list: 'list-ul',
  quote: 'quote-left',
};

/** Markdown buttons that stay directly above the keyboard. */
const FormattingBar = ({onFormat, onDismiss}) => {
  const {t} = useTranslation();
  const styles = useStyles(fieldStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{opened: insets.bottom}}>
      <View
        role="toolbar"
        style={[styles.formattingBar, getBottomInsetStyle(insets)]}>
        {Object.entries(FORMAT_ICONS).map(([formatName, icon]) => (
          <IconButton
            key={formatName}
            icon={icon}
            variant="plain"
            color="text"
            label={t(`common.format.${formatName}`)}
            onPress={() => onFormat(formatName)}
          />
        ))}
        <IconButton
          icon="chevron-down"
          variant="plain"
          label={t('common.hideKeyboard')}
          onPress={onDismiss}
        />
      </View>
    </KeyboardStickyView>
  );
};

export default FormattingBar;
