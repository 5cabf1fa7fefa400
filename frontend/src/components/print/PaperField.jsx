import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import usePaperOptions from '../../hooks/print/usePaperOptions';
import layout from '../../styles/base/layout';
import {DOCUMENT_TYPES} from '../../utilities/print/documentTypes';
import Chip from '../common/Chip';
import Field from '../common/forms/Field';

const PAPER_SIZES = ['a4', 'letter'];

const PaperField = ({documentType}) => {
  const {t} = useTranslation();
  const {paperSize, setPaperSize, doubleSided, setDoubleSided} =
    usePaperOptions();
  const {hasSheetPerRole} = DOCUMENT_TYPES[documentType];
  return (
    <Field
      label={t('print.paper')}
      hint={hasSheetPerRole && doubleSided && t('print.doubleSidedHint')}>
      <View style={layout.wrapRow}>
        {PAPER_SIZES.map(size => (
          <Chip
            key={size}
            role="radio"
            label={t(`print.paperSizes.${size}`)}
            isSelected={size === paperSize}
            onPress={() => setPaperSize(size)}
          />
        ))}
        {hasSheetPerRole && (
          <Chip
            icon="copy"
            label={t('print.doubleSided')}
            isSelected={doubleSided}
            onPress={() => setDoubleSided(!doubleSided)}
          />
        )}
      </View>
    </Field>
  );
};

export default PaperField;
