import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate, formatTime, getAgeInDays} from '../utilities/dates';

/** Returns timestamp formatters in the app's language. */
const useDateFormat = () => {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  return useMemo(
    () => ({
      formatDate: timestamp => formatDate(timestamp, language),
      /** The time for today; the date and time for any other day. */
      formatDateTime: timestamp =>
        getAgeInDays(timestamp) === 0
          ? formatTime(timestamp, language)
          : `${formatDate(timestamp, language)}, ${formatTime(timestamp, language)}`,
      formatEditedDate: timestamp => {
        switch (getAgeInDays(timestamp)) {
          case 0:
            return t('common.editedToday');
          case 1:
            return t('common.editedYesterday');
          default:
            return t('common.editedOn', {
              date: formatDate(timestamp, language),
            });
        }
      },
    }),
    [t, language],
  );
};

export default useDateFormat;
