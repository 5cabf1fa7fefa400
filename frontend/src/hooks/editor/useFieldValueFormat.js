import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {formatFieldValue} from '../../utilities/fieldValueText';

/** Returns `formatValue(value)`, which renders any field value as text. */
const useFieldValueFormat = () => {
  const {t} = useTranslation();
  const recordMaps = useSelector(state => state.records);
  return value => formatFieldValue(value, {recordMaps, t});
};

export default useFieldValueFormat;
