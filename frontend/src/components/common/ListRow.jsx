import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import {scaleWithText} from '../../styles/base/text';
import rowStyles from '../../styles/components/rows';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row for a RowGroup or GroupedRow. `trailing` is part of the pressable area;
 * `accessory` is a separate control beside it.
 */
const ListRow = ({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  accessory,
  hasChevron = false,
  ...touchableProps
}) => {
  const styles = useStyles(rowStyles);
  const Content = touchableProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content style={styles.content} {...touchableProps}>
        {leading}
        <View style={layout.fill}>
          <AppText
            variant="rowTitle"
            color={titleColor}
            numberOfLines={scaleWithText(2)}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="secondary"
              color="textSubtle"
              numberOfLines={scaleWithText(subtitleLineCount)}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-right" size={12} color="textHint" />}
      </Content>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
};

export default ListRow;
