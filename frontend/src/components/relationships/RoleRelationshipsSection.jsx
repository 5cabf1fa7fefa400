import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useRoleConnections from '../../hooks/relationships/useRoleConnections';
import useIsOffline from '../../hooks/useIsOffline';
import useItemSheet from '../../hooks/useItemSheet';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import ExpandableRowGroup from '../common/ExpandableRowGroup';
import LinkButton from '../common/LinkButton';
import SectionHeader from '../common/SectionHeader';
import ConnectionRow from './ConnectionRow';
import ConnectionSheet from './ConnectionSheet';
import TargetPickerSheet from './TargetPickerSheet';

const RoleRelationshipsSection = ({role}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const connections = useRoleConnections(role.id);
  const targetPicker = useSheetState();
  const connectionSheet = useItemSheet();

  return (
    <View style={layout.tightStack}>
      <SectionHeader label={t('relationships.title')}>
        <LinkButton
          label={t('common.add')}
          accessibilityLabel={t('relationships.add')}
          isDisabled={isOffline}
          onPress={targetPicker.openSheet}
        />
      </SectionHeader>
      <ExpandableRowGroup
        items={connections}
        emptyMessage={t('relationships.roleEmpty', {name: role.name})}
        renderItem={connection => (
          <ConnectionRow
            key={connection.targetId}
            connection={connection}
            onPress={connectionSheet.openItem}
          />
        )}
      />
      <TargetPickerSheet source={role} {...targetPicker.sheetProps} />
      {connectionSheet.item && (
        <ConnectionSheet
          connection={connectionSheet.item}
          {...connectionSheet.sheetProps}
        />
      )}
    </View>
  );
};

export default RoleRelationshipsSection;
