import {Switch} from 'react-native';
import useTheme from '../../hooks/useTheme';
import ListRow from './ListRow';

const SwitchRow = ({title, subtitle, leading, value, onChange, isDisabled}) => {
  const {colors} = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleLineCount={0}
      leading={leading}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onPrimary}
          activeThumbColor={colors.onPrimary}
          trackColor={{false: colors.textHint, true: colors.primary}}
        />
      }
    />
  );
};

export default SwitchRow;
