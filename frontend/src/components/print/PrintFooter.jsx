import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import Button from '../common/Button';
import Notice from '../common/Notice';

const PrintFooter = ({isPrinting, hasNoRoles, error, onPrint, onCancel}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  if (isPrinting) {
    return (
      <>
        <Button label={t('print.creating')} isLoading />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </>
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
