import {useTranslation} from 'react-i18next';
import {formatFieldValue} from '../../utilities/fieldValueText';
import useRecordMaps from '../useRecordMaps';

/** Returns `formatValue(value)`, which renders any field value as text. */
const useFieldValueFormat = () => {
  const {t} = useTranslation();
  const recordMaps = useRecordMaps();
  return value => formatFieldValue(value, {recordMaps, t});
};

export default useFieldValueFormat;
