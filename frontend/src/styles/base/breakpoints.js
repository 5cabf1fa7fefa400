import {Dimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns `style` on a phone narrower than MIN_REGULAR_WIDTH, otherwise `{}`. */
export const getSmallPhoneStyle = style => {
  const {width, height} = Dimensions.get('window');
  return Math.min(width, height) < MIN_REGULAR_WIDTH ? style : {};
};
