import {useContext} from 'react';
import IconButtonVariantContext from '../../context/IconButtonVariantContext';
import useStyles from '../../hooks/useStyles';
import buttonStyles from '../../styles/components/buttons';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  overlay: 'onCover',
  plain: 'textHint',
};

/** `variant` is 'secondary', 'primary', 'plain' or 'overlay' (on a cover). */
const IconButton = ({icon, color, variant, ...touchableProps}) => {
  const styles = useStyles(buttonStyles);
  const defaultVariant = useContext(IconButtonVariantContext);
  const activeVariant = variant ?? defaultVariant;
  return (
    <Touchable
      style={[styles.iconButton, styles[activeVariant]]}
      {...touchableProps}>
      <Icon name={icon} size={17} color={color ?? ICON_COLORS[activeVariant]} />
    </Touchable>
  );
};

export default IconButton;
