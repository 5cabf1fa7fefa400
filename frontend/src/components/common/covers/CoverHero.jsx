import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../../hooks/useStyles';
import {getTopInsetStyle} from '../../../styles/base/insets';
import layout from '../../../styles/base/layout';
import screenStyles from '../../../styles/components/screen';
import {sizes, spacing} from '../../../styles/tokens/spacing';
import AppText from '../AppText';
import OfflineBanner from '../OfflineBanner';
import Cover from './Cover';
import CoverShade from './CoverShade';

/** The first element in the scrolling content of a CoverScreen. */
const CoverHero = ({recordId, overline, title}) => {
  const styles = useStyles(screenStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={layout.stack}>
      <View
        style={[
          styles.hero,
          getTopInsetStyle(insets, sizes.headerHeight + spacing.xl),
        ]}>
        <Cover recordId={recordId} style={StyleSheet.absoluteFill} />
        <CoverShade />
        <AppText
          variant="sectionLabel"
          color="onCoverHighlight"
          numberOfLines={2}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title" color="onCover">
          {title}
        </AppText>
      </View>
      <OfflineBanner />
    </View>
  );
};

export default CoverHero;
