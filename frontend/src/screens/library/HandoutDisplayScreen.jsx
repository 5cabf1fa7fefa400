import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import HeaderBar from '../../components/common/screen/HeaderBar';
import RecordGuard from '../../components/common/screen/RecordGuard';
import Screen from '../../components/common/screen/Screen';
import Markdown from '../../components/markdown/Markdown';
import useKeepAwake from '../../hooks/useKeepAwake';
import useStyles from '../../hooks/useStyles';
import {getBottomInsetStyle} from '../../styles/base/insets';
import handoutStyles, {
  HANDOUT_FONT_SIZE,
} from '../../styles/screens/handoutDisplay';
import {spacing} from '../../styles/tokens/spacing';

/** A handout for players to see: only its title and text, with no tags or links. */
const HandoutDisplayScreen = ({route}) => {
  const styles = useStyles(handoutStyles);
  const insets = useSafeAreaInsets();
  useKeepAwake();

  return (
    <RecordGuard entityType="libraryItems" recordId={route.params.itemId}>
      {handout => (
        <Screen>
          <HeaderBar isModal />
          <ScrollView
            contentContainerStyle={[
              styles.content,
              getBottomInsetStyle(insets, spacing.lg),
            ]}>
            <View style={styles.page}>
              <AppText role="heading" variant="title" isCentered>
                {handout.title}
              </AppText>
              <View style={styles.ornament}>
                <View style={styles.ornamentLine} />
                <Icon name="diamond" size={9} color="highlight" />
                <View style={styles.ornamentLine} />
              </View>
              <Markdown text={handout.body} fontSize={HANDOUT_FONT_SIZE} />
            </View>
          </ScrollView>
        </Screen>
      )}
    </RecordGuard>
  );
};

export default HandoutDisplayScreen;
