import compact from 'lodash/compact';
import {View} from 'react-native';
import useDateFormat from '../../../hooks/useDateFormat';
import useOpenRecord from '../../../hooks/useOpenRecord';
import useStyles from '../../../hooks/useStyles';
import layout from '../../../styles/base/layout';
import cardStyles from '../../../styles/components/cards';
import AiBadge from '../AiBadge';
import AppText from '../AppText';
import Card from '../Card';
import Cover from './Cover';

const NO_BREAK_SPACE = '\u00a0';

/** A record's card on Home. The edit date follows the `details` strings. */
const CoverCard = ({entityType, record, details}) => {
  const styles = useStyles(cardStyles);
  const openRecord = useOpenRecord();
  const {formatEditedDate} = useDateFormat();
  const editedDate = formatEditedDate(record.updatedAt).replaceAll(
    ' ',
    NO_BREAK_SPACE,
  );
  return (
    <Card
      onPress={() => openRecord(entityType, record)}
      style={styles.coverCard}>
      <Cover recordId={record.id} isBanner style={styles.coverCardImage} />
      <View style={styles.coverCardText}>
        <View style={layout.row}>
          <AppText variant="heading" numberOfLines={2} style={layout.fill}>
            {record.title}
          </AppText>
          {record.aiGenerated && <AiBadge />}
        </View>
        <AppText variant="secondary" color="textSubtle">
          {compact([...details, editedDate]).join(' · ')}
        </AppText>
      </View>
    </Card>
  );
};

export default CoverCard;
