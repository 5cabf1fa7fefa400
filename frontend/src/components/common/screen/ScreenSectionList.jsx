import {View} from 'react-native';
import layout from '../../../styles/base/layout';
import GroupedRow from '../GroupedRow';
import SectionHeader from '../SectionHeader';
import ScreenList from './ScreenList';

const flattenSections = sections =>
  sections
    .filter(section => section.items.length > 0)
    .flatMap(section => [
      {id: section.id, type: 'header', section},
      ...section.items.map((item, index) => ({
        id: `${section.id}:${index}`,
        type: section.id,
        section,
        item,
        index,
      })),
    ]);

const renderRow = ({item: {type, section, item, index}}) =>
  type === 'header' ? (
    <View style={layout.listHeader}>
      <SectionHeader label={section.label} icon={section.icon}>
        {section.accessory}
      </SectionHeader>
    </View>
  ) : (
    <GroupedRow
      isFirst={index === 0}
      isLast={index === section.items.length - 1}>
      {section.renderItem(item)}
    </GroupedRow>
  );

/**
 * A ScreenList of labelled cards. A section is `{id, label, icon?, accessory?,
 * items, renderItem}`; one without items is omitted.
 */
const ScreenSectionList = ({sections, ...listProps}) => (
  <ScreenList
    data={flattenSections(sections)}
    getItemType={row => row.type}
    renderItem={renderRow}
    {...listProps}
  />
);

export default ScreenSectionList;
