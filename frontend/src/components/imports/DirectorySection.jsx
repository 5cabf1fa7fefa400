import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import ExpandableRowGroup from '../common/ExpandableRowGroup';
import SectionHeader from '../common/SectionHeader';
import MappingRow from './MappingRow';

const RECORD_TYPES = ['adventure', ...ITEM_TYPES];

/** The directories of a vault. `onChange` receives the whole type mapping. */
const DirectorySection = ({directories, typeMapping, onChange}) => {
  const {t} = useTranslation();
  const options = RECORD_TYPES.map(value => ({
    value,
    label: t(`imports.types.${value}`),
  }));

  const renderDirectory = ({path, noteCount, recordTypes}) => {
    const [name, parentName] = path.split('/').reverse();
    const chosenType = typeMapping?.[path];
    return (
      <MappingRow
        key={path}
        title={name || t('imports.markdown.topLevel')}
        subtitle={compact([
          t('imports.counts.note', {count: noteCount}),
          parentName,
        ]).join(' · ')}
        options={options}
        selectedValues={
          chosenType === undefined ? recordTypes : compact([chosenType])
        }
        onChange={recordType => onChange({...typeMapping, [path]: recordType})}
      />
    );
  };

  return (
    <>
      <SectionHeader label={t('imports.markdown.directories')} />
      <ExpandableRowGroup items={directories} renderItem={renderDirectory} />
    </>
  );
};

export default DirectorySection;
