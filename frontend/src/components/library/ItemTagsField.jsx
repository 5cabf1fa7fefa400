import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useRecordList from '../../hooks/useRecordList';
import {getTagsByFrequency} from '../../utilities/library/itemTags';
import TagsField from '../common/forms/TagsField';

/** A TagsField that suggests the tags already in the library. */
const ItemTagsField = fieldProps => {
  const {t} = useTranslation();
  const items = useRecordList('libraryItems');
  const suggestions = useMemo(() => getTagsByFrequency(items), [items]);

  return (
    <TagsField
      placeholder={t('library.editor.tagPlaceholder')}
      suggestions={suggestions}
      {...fieldProps}
    />
  );
};

export default ItemTagsField;
