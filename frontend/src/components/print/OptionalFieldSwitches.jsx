import xor from 'lodash/xor';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DOCUMENT_TYPES} from '../../utilities/print/documentTypes';
import Field from '../common/forms/Field';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';

const OptionalFieldSwitches = ({control, documentType}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'includeFields'});
  const {optionalFields} = DOCUMENT_TYPES[documentType];
  if (optionalFields.length === 0) {
    return null;
  }

  return (
    <Field label={t('print.alsoPrint')} visibility="player">
      <RowGroup>
        {optionalFields.map(fieldName => (
          <SwitchRow
            key={fieldName}
            title={t(`print.fields.${fieldName}`)}
            value={field.value.includes(fieldName)}
            onChange={() => field.onChange(xor(field.value, [fieldName]))}
          />
        ))}
      </RowGroup>
    </Field>
  );
};

export default OptionalFieldSwitches;
