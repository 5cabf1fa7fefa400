import {useTranslation} from 'react-i18next';
import useFieldValueFormat from '../../hooks/editor/useFieldValueFormat';
import {getDifferenceExcerpt} from '../../utilities/fieldValueText';
import RowGroup from '../common/RowGroup';
import ConflictValue from './ConflictValue';

/** A field's value from the other device, and the user's if they edited it too. */
const ConflictField = ({label, remoteValue, localValue, isEditedLocally}) => {
  const {t} = useTranslation();
  const formatValue = useFieldValueFormat();
  const remoteText = formatValue(remoteValue);
  const localText = formatValue(localValue);

  return (
    <RowGroup>
      <ConflictValue
        label={t('editor.conflict.theirs', {label})}
        labelColor="textHint"
        text={getDifferenceExcerpt(remoteText, localText)}
      />
      {isEditedLocally && (
        <ConflictValue
          label={t('editor.conflict.yours', {label})}
          labelColor="accent"
          text={getDifferenceExcerpt(localText, remoteText)}
        />
      )}
    </RowGroup>
  );
};

export default ConflictField;
