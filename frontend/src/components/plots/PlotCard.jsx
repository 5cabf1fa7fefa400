import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useOpenRecord from '../../hooks/useOpenRecord';
import useRecordsByField from '../../hooks/useRecordsByField';
import plotStyles from '../../styles/components/plots';
import hasText from '../../utilities/hasText';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import PlotAvatars from './PlotAvatars';

const PlotCard = ({plot}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const roleCount = useRecordsByField('plotParts', 'plotId', plot.id).length;

  return (
    <Card onPress={() => openRecord('plots', plot)}>
      <View>
        <AppText variant="subheading" numberOfLines={2}>
          {plot.title}
        </AppText>
        {hasText(plot.organizerNotes) && (
          <AppText variant="secondary" color="textSubtle" numberOfLines={1}>
            {getTextPreview(plot.organizerNotes)}
          </AppText>
        )}
      </View>
      <View style={plotStyles.cardFooter}>
        <PlotAvatars plotId={plot.id} />
        {roleCount > 0 ? (
          <Badge label={t('roles.count', {count: roleCount})} />
        ) : (
          <Badge
            label={t('plots.noRoles')}
            icon="triangle-exclamation"
            tone="highlight"
          />
        )}
      </View>
    </Card>
  );
};

export default PlotCard;
