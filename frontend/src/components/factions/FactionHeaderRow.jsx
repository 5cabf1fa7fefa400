import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useTheme from '../../hooks/useTheme';
import {getFillStyle} from '../../styles/base/surfaces';
import {getTintColor} from '../../styles/tokens/colors';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import CollapseChevron from '../common/CollapseChevron';
import FactionShield from '../common/FactionShield';
import ListRow from '../common/ListRow';
import FactionMenuButton from './FactionMenuButton';

/** The header of a faction's roles, or of the Unassigned group. */
const FactionHeaderRow = ({group: {faction, roles}, isCollapsed, onToggle}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const name = faction?.name ?? t('factions.unassigned');
  return (
    <View
      style={getFillStyle(getTintColor(faction?.colour ?? colors.textHint))}>
      <ListRow
        label={`${name}, ${t('roles.count', {count: roles.length})}`}
        aria-expanded={!isCollapsed}
        leading={<FactionShield faction={faction} size={34} />}
        title={<AppText variant="subheading">{name}</AppText>}
        subtitle={faction?.isSecret && t('factions.secret')}
        trailing={
          <>
            <Badge label={roles.length} />
            <CollapseChevron isCollapsed={isCollapsed} />
          </>
        }
        accessory={faction && <FactionMenuButton faction={faction} />}
        onPress={onToggle}
      />
    </View>
  );
};

export default FactionHeaderRow;
