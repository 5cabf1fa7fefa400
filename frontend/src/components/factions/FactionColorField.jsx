import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import {getFillStyle} from '../../styles/base/surfaces';
import scenarioStyles from '../../styles/screens/scenario';
import {factionColors} from '../../styles/tokens/colors';
import FactionShield from '../common/FactionShield';
import Field from '../common/forms/Field';
import TextField from '../common/forms/TextField';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** Sets a faction's `colour` from the palette or as any hex value. */
const FactionColorField = ({control, setValue, label}) => {
  const {t} = useTranslation();
  const styles = useStyles(scenarioStyles);
  const [name, colour] = useWatch({control, name: ['name', 'colour']});

  const validateColor = text =>
    HEX_COLOR_PATTERN.test(text) ? undefined : t('factions.invalidColor');

  const renderSwatch = ([colorName, color]) => {
    const isSelected = color === colour.toUpperCase();
    return (
      <Touchable
        key={colorName}
        role="radio"
        label={t(`factions.colors.${colorName}`)}
        aria-checked={isSelected}
        onPress={() =>
          setValue('colour', color, {shouldDirty: true, shouldValidate: true})
        }
        style={[
          styles.swatch,
          getFillStyle(color),
          isSelected && styles.selectedSwatch,
        ]}>
        {isSelected && <Icon name="check" color="coverShade" />}
      </Touchable>
    );
  };

  return (
    <>
      <Field label={label}>
        <View role="radiogroup" aria-label={label} style={layout.wrapRow}>
          {Object.entries(factionColors).map(renderSwatch)}
        </View>
      </Field>
      <View style={layout.wideRow}>
        <View style={layout.fill}>
          <TextField
            control={control}
            name="colour"
            label={t('factions.hexValue')}
            autoCapitalize="characters"
            autoCorrect={false}
            validate={validateColor}
          />
        </View>
        <FactionShield
          faction={HEX_COLOR_PATTERN.test(colour) ? {name, colour} : null}
          size={64}
        />
      </View>
    </>
  );
};

export default FactionColorField;
