import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Text} from 'react-native';
import AutoLinkContext from '../../context/AutoLinkContext';
import useStyles from '../../hooks/useStyles';
import {showToast} from '../../services/toastService';
import markdownStyles from '../../styles/components/markdown';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Opens an http(s) `url`. Without an AutoLinkProvider it is plain text. */
const WebLink = ({url, children}) => {
  const {t} = useTranslation();
  const styles = useStyles(markdownStyles);
  const isInteractive = useContext(AutoLinkContext) !== null;

  if (!isInteractive || !WEB_URL_PATTERN.test(url)) {
    return children;
  }

  const openUrl = () =>
    Linking.openURL(url).catch(() =>
      showToast({message: t('prose.linkFailed'), tone: 'error'}),
    );

  return (
    <Text role="link" onPress={openUrl} style={styles.webLink}>
      <AutoLinkContext value={null}>{children}</AutoLinkContext>
    </Text>
  );
};

export default WebLink;
