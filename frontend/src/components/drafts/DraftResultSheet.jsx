import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import useIsOffline from '../../hooks/useIsOffline';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Sheet from '../common/sheets/Sheet';
import DraftNotice from './DraftNotice';

/** The sheet around the fields (`children`) of a useDraftResult result. */
const DraftResultSheet = ({draftResult, ...sheetProps}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {errorMessage, isSaving, canReplace} = draftResult;

  const footer = (
    <>
      <DraftNotice errorMessage={errorMessage} />
      <Button
        label={t('drafts.saveAsNew')}
        isLoading={isSaving}
        isDisabled={isOffline}
        onPress={draftResult.saveAsNew}
      />
      {/* Above the keyboard, the fields need the height of this row. */}
      {!isKeyboardVisible && (
        <View style={layout.wrapRow}>
          {canReplace && (
            <Button
              variant="secondary"
              label={t('drafts.replaceFields')}
              isDisabled={isOffline || isSaving}
              onPress={draftResult.replaceFields}
              style={layout.grow}
            />
          )}
          <Button
            variant="text"
            label={t('drafts.discard')}
            isDisabled={isSaving}
            onPress={draftResult.discardDraft}
            style={layout.grow}
          />
        </View>
      )}
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      title={t('drafts.resultTitle')}
      headerAccessory={
        <Chip
          icon="arrows-rotate"
          label={t('drafts.tryAgain')}
          isDisabled={isSaving}
          onPress={draftResult.requestNewDraft}
        />
      }
      footer={footer}
    />
  );
};

export default DraftResultSheet;
