import {useTranslation} from 'react-i18next';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** The chosen files. Without `onReplace`, they cannot be changed. */
const FileCard = ({icon, fileNames, subtitle, onReplace}) => {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={
          fileNames.length === 1
            ? fileNames[0]
            : t('imports.counts.file', {count: fileNames.length})
        }
        subtitle={subtitle}
        subtitleLineCount={2}
        accessory={
          <IconButton
            icon="arrow-right-arrow-left"
            variant="plain"
            label={t('imports.replaceFile')}
            isDisabled={!onReplace}
            onPress={onReplace}
          />
        }
      />
    </RowGroup>
  );
};

export default FileCard;
