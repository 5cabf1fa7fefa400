import {useTranslation} from 'react-i18next';
import AppText from '../common/AppText';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/sheets/Sheet';
import SwitchRow from '../common/SwitchRow';

const CheckSettingsSheet = ({checks, onToggleCheck, ...sheetProps}) => {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('checks.settings.title')}>
      <AppText variant="secondary" color="textSubtle">
        {t('checks.settings.message')}
      </AppText>
      {checks.length > 0 && (
        <RowGroup>
          {checks.map(({id, isEnabled}) => (
            <SwitchRow
              key={id}
              title={t(`checks.${id}.name`)}
              value={isEnabled}
              onChange={() => onToggleCheck(id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
};

export default CheckSettingsSheet;
