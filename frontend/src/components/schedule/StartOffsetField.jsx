import mapValues from 'lodash/mapValues';
import {Fragment, useContext, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FormattingContext from '../../context/FormattingContext';
import layout from '../../styles/base/layout';
import {
  getDayNumber,
  parseOffset,
  splitOffset,
} from '../../utilities/schedule/gameTime';
import AppText from '../common/AppText';
import Field from '../common/forms/Field';
import FieldInput from '../common/forms/FieldInput';

const UNITS = ['hours', 'minutes'];

/** Edits `startOffsetMinutes` as hours and minutes. Invalid text gives null. */
const StartOffsetField = ({control, label}) => {
  const {t} = useTranslation();
  const setActiveFieldRef = useContext(FormattingContext);
  const {field, fieldState} = useController({
    control,
    name: 'startOffsetMinutes',
    rules: {
      validate: value => value !== null || t('schedule.editor.invalidStart'),
    },
  });
  const [typedTexts, setTypedTexts] = useState(null);
  // The typed text is outdated once the form is reset or reloaded.
  const texts =
    typedTexts && parseOffset(typedTexts) === field.value
      ? typedTexts
      : mapValues(splitOffset(field.value), String);

  const changeText = (unit, text) => {
    const nextTexts = {...texts, [unit]: text};
    setTypedTexts(nextTexts);
    field.onChange(parseOffset(nextTexts));
  };

  return (
    <Field
      label={label}
      hint={t('schedule.editor.startHint', {
        dayNumber: getDayNumber(field.value),
      })}
      errorMessage={fieldState.error?.message}>
      <View style={layout.wideRow}>
        {UNITS.map(unit => (
          <Fragment key={unit}>
            <View style={layout.fill}>
              <FieldInput
                label={t(`schedule.editor.${unit}`)}
                value={texts[unit]}
                inputMode="numeric"
                selectTextOnFocus
                isInvalid={fieldState.invalid}
                onChangeText={text => changeText(unit, text)}
                onFocus={() => setActiveFieldRef(null)}
              />
            </View>
            <AppText aria-hidden color="textSubtle">
              {t(`schedule.editor.symbol.${unit}`)}
            </AppText>
          </Fragment>
        ))}
      </View>
    </Field>
  );
};

export default StartOffsetField;
