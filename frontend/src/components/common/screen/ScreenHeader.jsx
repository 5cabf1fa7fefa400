import useStyles from '../../../hooks/useStyles';
import screenStyles from '../../../styles/components/screen';
import OfflineBanner from '../OfflineBanner';
import HeaderBar from './HeaderBar';

/** A HeaderBar with the offline banner under it. */
const ScreenHeader = headerProps => {
  const styles = useStyles(screenStyles);
  return (
    <>
      <HeaderBar {...headerProps} />
      <OfflineBanner style={styles.headerBanner} />
    </>
  );
};

export default ScreenHeader;
