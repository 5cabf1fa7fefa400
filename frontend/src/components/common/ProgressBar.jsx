import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import feedbackStyles, {
  getProgressWidthStyle,
} from '../../styles/components/feedback';

/** `fraction` runs from 0 to 1. */
const ProgressBar = ({fraction, label, style}) => {
  const styles = useStyles(feedbackStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.progressTrack, style]}>
      <View style={[styles.progressFill, getProgressWidthStyle(fraction)]} />
    </View>
  );
};

export default ProgressBar;
