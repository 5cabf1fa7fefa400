import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import cardStyles from '../../styles/components/cards';
import Touchable from './Touchable';

/** A padded surface, optionally pressable. `tone` is 'accent' or 'highlight'. */
const Card = ({tone, style, ...props}) => {
  const styles = useStyles(cardStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[tone], style]} {...props} />;
};

export default Card;
