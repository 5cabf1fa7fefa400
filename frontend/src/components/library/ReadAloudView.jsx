import {ScrollView} from 'react-native';
import useReadAloudFontSize from '../../hooks/library/useReadAloudFontSize';
import useKeepAwake from '../../hooks/useKeepAwake';
import useStyles from '../../hooks/useStyles';
import atTheTableStyles from '../../styles/screens/atTheTable';
import HeaderBar from '../common/screen/HeaderBar';
import Screen from '../common/screen/Screen';
import SectionHeader from '../common/SectionHeader';
import FontSizeBar from './FontSizeBar';
import ItemBody from './ItemBody';

/** A full screen of large type that stays awake. `children` are header actions. */
const ReadAloudView = ({title, text, children}) => {
  const styles = useStyles(atTheTableStyles);
  const {fontSize} = useReadAloudFontSize();
  useKeepAwake();

  return (
    <Screen>
      <HeaderBar isModal>{children}</HeaderBar>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionHeader label={title} color="highlight" />
        <ItemBody text={text} fontSize={fontSize} />
      </ScrollView>
      <FontSizeBar />
    </Screen>
  );
};

export default ReadAloudView;
