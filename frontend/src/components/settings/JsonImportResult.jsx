import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import StatCard from '../common/StatCard';

const COUNT_COLORS = {
  createdCount: 'success',
  updatedCount: 'text',
  skippedCount: 'textSubtle',
};

const JsonImportResult = ({fileName, result}) => {
  const {t} = useTranslation();

  return (
    <>
      <EmptyState
        icon="check"
        title={t('settings.import.finished')}
        message={fileName}
      />
      <View style={layout.wrapRow}>
        {Object.entries(COUNT_COLORS).map(([countName, color]) => (
          <StatCard
            key={countName}
            color={color}
            label={t(`settings.import.${countName}`)}
            value={t('settings.number', {value: result[countName]})}
          />
        ))}
      </View>
      {result.skippedCount > 0 && (
        <Notice
          tone="neutral"
          icon="circle-info"
          message={t('settings.import.skippedHint')}
        />
      )}
    </>
  );
};

export default JsonImportResult;
