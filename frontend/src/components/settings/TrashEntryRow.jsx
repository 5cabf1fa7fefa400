import {useTranslation} from 'react-i18next';
import useDateFormat from '../../hooks/useDateFormat';
import {recordIcons} from '../../styles/tokens/icons';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Spinner from '../common/Spinner';

const TrashEntryRow = ({entry, isDisabled, isRestoring, onRestore}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const typeName = t(`settings.entityTypes.${entry.entityType}`, {count: 1});
  const title = entry.title || typeName;

  return (
    <ListRow
      leading={<IconTile icon={recordIcons[entry.entityType]} />}
      title={title}
      subtitle={`${typeName} · ${formatDateTime(entry.deletedAt)}`}
      subtitleLineCount={2}
      trailing={isRestoring && <Spinner />}
      accessory={
        <IconButton
          icon="rotate-left"
          color="accent"
          label={t('trash.restore', {title})}
          isDisabled={isDisabled}
          onPress={onRestore}
        />
      }
    />
  );
};

export default TrashEntryRow;
