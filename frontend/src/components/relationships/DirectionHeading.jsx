import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import getRecordTitle from '../../utilities/getRecordTitle';
import AppText from '../common/AppText';
import RoleAvatar from '../common/RoleAvatar';

/** Names one direction of a relationship, from the role `source` to `target`. */
const DirectionHeading = ({source, target}) => {
  const {t} = useTranslation();
  return (
    <View style={layout.wideRow}>
      <RoleAvatar role={source} />
      <View accessible role="heading" style={layout.fill}>
        <AppText variant="subheading">{source.name}</AppText>
        <AppText variant="secondary" color="textSubtle">
          {t('relationships.about', {name: getRecordTitle(target)})}
        </AppText>
      </View>
    </View>
  );
};

export default DirectionHeading;
