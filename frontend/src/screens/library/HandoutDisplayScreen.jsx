import {ScrollView, View} from 'react-native';
import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import RecordGuard from '../../components/common/screen/RecordGuard';
import Markdown from '../../components/markdown/Markdown';
import LockedScreen from '../../components/playerView/LockedScreen';
import useStyles from '../../hooks/useStyles';
import handoutStyles, {
  HANDOUT_FONT_SIZE,
} from '../../styles/screens/handoutDisplay';

/** A handout for players to see: only its title and text, with no tags or links. */
const HandoutDisplayScreen = ({route}) => {
  const styles = useStyles(handoutStyles);

  return (
    <RecordGuard entityType="libraryItems" recordId={route.params.itemId}>
      {handout => (
        <LockedScreen>
          <ScrollView contentContainerStyle={styles.content}>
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
        </LockedScreen>
      )}
    </RecordGuard>
  );
};

export default HandoutDisplayScreen;
