import xor from 'lodash/xor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import layout from '../../styles/base/layout';
import {OPTIONAL_FIELD_NAMES} from '../../utilities/playerView/buildPlayerSheet';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import BottomBar from '../common/screen/BottomBar';
import Screen from '../common/screen/Screen';
import ScreenHeader from '../common/screen/ScreenHeader';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import SectionHeader from '../common/SectionHeader';
import SwitchRow from '../common/SwitchRow';

/** The organizer's step before the player view. `onConfirm` gets the field names to include. */
const PlayerViewSetup = ({role, onConfirm}) => {
  const {t} = useTranslation();
  const [fieldNames, setFieldNames] = useState([]);

  return (
    <Screen>
      <ScreenHeader title={t('playerView.title')} isModal />
      <ScreenScrollView>
        <EmptyState
          icon="eye"
          title={t('playerView.setup.title', {name: role.name})}
          message={t('playerView.setup.message')}
        />
        <SectionHeader label={t('playerView.setup.alsoShow')} />
        <RowGroup>
          {OPTIONAL_FIELD_NAMES.map(fieldName => (
            <SwitchRow
              key={fieldName}
              title={t(`roles.fields.${fieldName}`)}
              value={fieldNames.includes(fieldName)}
              onChange={() => setFieldNames(xor(fieldNames, [fieldName]))}
            />
          ))}
        </RowGroup>
        <Notice
          tone="neutral"
          icon="lock"
          message={t('playerView.setup.lockNotice')}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="eye"
          label={t('playerView.setup.confirm')}
          onPress={() => onConfirm(fieldNames)}
          style={layout.grow}
        />
      </BottomBar>
    </Screen>
  );
};

export default PlayerViewSetup;
