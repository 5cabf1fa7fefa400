import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const PAGE_SIZE = 100;

/** A RowGroup that shows `initialCount` of its `items`, and more on request. */
const ExpandableRowGroup = ({items, initialCount, renderRow}) => {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <ListRow
          title={t('common.moreOptions', {hiddenCount})}
          titleColor="accent"
          trailing={<Icon name="chevron-down" size={12} color="accent" />}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
};

export default ExpandableRowGroup;
