import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../../hooks/useStyles';
import {
  getCoverHeightStyle,
  getTopInsetStyle,
} from '../../../styles/base/insets';
import layout from '../../../styles/base/layout';
import screenStyles from '../../../styles/components/screen';
import {sizes, spacing} from '../../../styles/tokens/spacing';
import AppText from '../AppText';
import OfflineBanner from '../OfflineBanner';
import RecordTitle from '../RecordTitle';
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
        <View style={[StyleSheet.absoluteFill, getCoverHeightStyle(insets)]}>
          <Cover recordId={recordId} style={StyleSheet.absoluteFill} />
          <CoverShade />
        </View>
        <AppText
          variant="sectionLabel"
          color="onCoverHighlight"
          numberOfLines={2}>
          {overline}
        </AppText>
        <RecordTitle title={title} color="onCover" />
      </View>
      <OfflineBanner />
    </View>
  );
};

export default CoverHero;
