import usePreference from '../usePreference';

const FONT_SIZES = [20, 23, 26, 29, 33, 37, 42, 48];
const DEFAULT_FONT_SIZE = 29;

/** The stored font size of "At the table" and its neighbours, if it has any. */
const useReadAloudFontSize = () => {
  const [fontSize, setFontSize] = usePreference(
    'readAloudFontSize',
    DEFAULT_FONT_SIZE,
  );
  const index = FONT_SIZES.indexOf(fontSize);

  return {
    fontSize,
    setFontSize,
    smallerSize: FONT_SIZES[index - 1],
    largerSize: FONT_SIZES[index + 1],
    fraction: index / (FONT_SIZES.length - 1),
  };
};

export default useReadAloudFontSize;
