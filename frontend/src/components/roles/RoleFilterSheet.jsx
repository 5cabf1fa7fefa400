import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import {
  countFilterOptions,
  ROLE_CONDITION_NAMES,
} from '../../utilities/roles/roleFilter';
import Button from '../common/Button';
import Chip from '../common/Chip';
import LinkButton from '../common/LinkButton';
import SectionHeader from '../common/SectionHeader';
import Sheet from '../common/sheets/Sheet';

const RoleFilterSheet = ({roleList, isVisible, onClose}) => {
  const {t} = useTranslation();
  const {groups, filter, updateFilter} = roleList;
  const {groupIds, conditionNames} = filter;
  return (
    <Sheet
      title={t('roles.filter.title')}
      isVisible={isVisible}
      onClose={onClose}
      headerAccessory={
        <LinkButton
          label={t('roles.filter.reset')}
          isDisabled={countFilterOptions(filter) === 0}
          onPress={() => updateFilter({groupIds: [], conditionNames: []})}
        />
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <View style={layout.wrapRow}>
        {ROLE_CONDITION_NAMES.map(name => (
          <Chip
            key={name}
            label={t(`roles.filter.conditions.${name}`)}
            isSelected={conditionNames.includes(name)}
            onPress={() =>
              updateFilter({conditionNames: xor(conditionNames, [name])})
            }
          />
        ))}
      </View>
      <SectionHeader label={t('scenarios.statistics.factions')} />
      <View style={layout.wrapRow}>
        {groups.map(({id, faction}) => (
          <Chip
            key={id}
            label={faction?.name ?? t('factions.unassigned')}
            dotColor={faction?.colour}
            isSelected={groupIds.includes(id)}
            onPress={() => updateFilter({groupIds: xor(groupIds, [id])})}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default RoleFilterSheet;
