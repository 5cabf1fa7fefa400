import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import RowGroup from './RowGroup';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 30;

/** A RowGroup that renders the first of its `items`, and more on request. */
const ExpandableRowGroup = ({items, renderItem, emptyMessage}) => {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (items.length === 0) {
    return (
      <AppText variant="secondary" color="textSubtle">
        {emptyMessage}
      </AppText>
    );
  }
  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('common.moreOptions', {
            hiddenCount: items.length - rowCount,
          })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </RowGroup>
  );
};

export default ExpandableRowGroup;
