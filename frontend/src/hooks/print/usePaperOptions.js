import {getCountry} from 'react-native-localize';
import usePreference from '../usePreference';

const LETTER_COUNTRIES = ['CA', 'CL', 'CO', 'CR', 'MX', 'PH', 'US', 'VE'];

/** The paper size and the double-sided choice, which this device remembers. */
const usePaperOptions = () => {
  const [paperSize, setPaperSize] = usePreference(
    'printPaperSize',
    LETTER_COUNTRIES.includes(getCountry()) ? 'letter' : 'a4',
  );
  const [doubleSided, setDoubleSided] = usePreference(
    'printDoubleSided',
    false,
  );
  return {paperSize, setPaperSize, doubleSided, setDoubleSided};
};

export default usePaperOptions;
