import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import StatCard from '../common/StatCard';

const ImportCounts = ({createdCount, updatedCount, skippedCount}) => {
  const {t, i18n} = useTranslation();
  const statistics = [
    {name: 'created', count: createdCount, color: 'success'},
    {name: 'updated', count: updatedCount, color: 'text'},
    {name: 'skipped', count: skippedCount, color: 'warning'},
  ];

  return (
    <View style={layout.wrapRow}>
      {statistics.map(({name, count, color}) => (
        <StatCard
          key={name}
          label={t(`imports.outcome.${name}`)}
          value={count.toLocaleString(i18n.language)}
          color={count > 0 ? color : 'textHint'}
        />
      ))}
    </View>
  );
};

export default ImportCounts;
