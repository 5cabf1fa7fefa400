import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';
import useDraftRequest from '../../hooks/drafts/useDraftRequest';
import useIsOffline from '../../hooks/useIsOffline';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Sheet from '../common/sheets/Sheet';
import DraftNotice from './DraftNotice';
import DraftProgress from './DraftProgress';
import DraftRequestFields from './DraftRequestFields';

/** `onShowDraft` is given when an earlier draft is still waiting to be saved. */
const DraftRequestSheet = ({
  source,
  onGenerated,
  onShowDraft,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {control, remainingCount, isGenerating, errorMessage, generateDraft} =
    useDraftRequest(source, onGenerated);

  const footer = (
    <>
      <DraftNotice errorMessage={errorMessage} />
      <Button
        icon="wand-magic-sparkles"
        label={t('drafts.generate')}
        isDisabled={isOffline}
        onPress={generateDraft}
      />
      {!isKeyboardVisible && onShowDraft && (
        <Button
          variant="text"
          isCompact
          label={t('drafts.backToDraft')}
          onPress={onShowDraft}
        />
      )}
      {!isKeyboardVisible && (
        <AppText variant="caption" color="textHint" isCentered>
          {t('drafts.languageNote')}
        </AppText>
      )}
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      title={t('common.aiDraft')}
      headerAccessory={
        <Badge
          tone="highlight"
          label={t('drafts.remainingCount', {count: remainingCount})}
        />
      }
      footer={!isGenerating && footer}>
      {isGenerating ? (
        <DraftProgress />
      ) : (
        <DraftRequestFields control={control} />
      )}
    </Sheet>
  );
};

export default DraftRequestSheet;
