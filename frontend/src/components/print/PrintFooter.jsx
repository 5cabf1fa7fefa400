import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import layout from '../../styles/base/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import LinkButton from '../common/LinkButton';
import Notice from '../common/Notice';
import Spinner from '../common/Spinner';

const PrintFooter = ({isPrinting, hasNoRoles, error, onPrint, onCancel}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  if (isPrinting) {
    return (
      <Card tone="accent" style={layout.wideRow}>
        <Spinner />
        <AppText aria-live="polite" variant="rowTitle" style={layout.fill}>
          {t('print.creating')}
        </AppText>
        <LinkButton label={t('common.cancel')} onPress={onCancel} />
      </Card>
    );
  }

  const renderNotice = () => {
    if (isOffline) {
      return <Notice icon="plane" message={t('common.needsConnection')} />;
    }
    if (hasNoRoles) {
      return (
        <Notice
          tone="neutral"
          icon="masks-theater"
          message={t('print.errors.no_roles_to_print')}
        />
      );
    }
    if (error) {
      const message = t([`print.errors.${error.code}`, 'print.errors.unknown']);
      return (
        <Notice tone="error" icon="triangle-exclamation" message={message} />
      );
    }
    return null;
  };

  return (
    <>
      {renderNotice()}
      <Button
        icon="print"
        label={t('print.create')}
        isDisabled={isOffline || hasNoRoles}
        onPress={onPrint}
      />
    </>
  );
};

export default PrintFooter;
