import {useTranslation} from 'react-i18next';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const FileCard = ({icon, files, subtitle, onReplace}) => {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={
          files.length === 1
            ? files[0].name
            : t('imports.counts.file', {count: files.length})
        }
        subtitle={subtitle}
        subtitleLineCount={2}
        accessory={
          <IconButton
            icon="arrow-right-arrow-left"
            variant="plain"
            label={t('imports.replaceFile')}
            onPress={onReplace}
          />
        }
      />
    </RowGroup>
  );
};

export default FileCard;
