import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import {RefreshControl} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ScrollOffsetContext from '../../../context/ScrollOffsetContext';
import useDialogs from '../../../hooks/useDialogs';
import useIsOffline from '../../../hooks/useIsOffline';
import useStyles from '../../../hooks/useStyles';
import {getScrollContentStyle} from '../../../styles/base/insets';
import layout from '../../../styles/base/layout';
import rowStyles from '../../../styles/components/rows';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SyncRefreshControl from './SyncRefreshControl';

// Above the platforms' touch slop, so that scrolling and swipe back win over a
// drag that no long press has started.
const DRAG_ACTIVATION_DISTANCE = 12;
const DRAG_DELAY_MS = 200;

/**
 * A screen's list of cards that a long press drags. Tapping a card's handle
 * offers "Move up", "Move down" and the actions of `getExtraActions(item)`.
 * `getRowProps(item, index)` returns ListRow props, and `onMove` receives
 * `fromIndex` and `toIndex`.
 */
const ReorderableList = ({
  items,
  getRowProps,
  getExtraActions = () => [],
  onMove,
  isRefreshable = false,
  ...listProps
}) => {
  const {t} = useTranslation();
  const styles = useStyles(rowStyles);
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const {showActionSheet} = useDialogs();
  const reportScrollOffset = useContext(ScrollOffsetContext);
  const [isDragging, setIsDragging] = useState(false);

  const getMoveActions = index => [
    {
      label: t('common.moveUp'),
      icon: 'arrow-up',
      isDisabled: index === 0,
      onPress: () => onMove(index, index - 1),
    },
    {
      label: t('common.moveDown'),
      icon: 'arrow-down',
      isDisabled: index === items.length - 1,
      onPress: () => onMove(index, index + 1),
    },
  ];

  const renderItem = ({item, drag, isActive}) => {
    const index = items.indexOf(item);
    const rowProps = getRowProps(item, index);
    const dragProps = isOffline
      ? {}
      : {
          onLongPress: drag,
          delayLongPress: DRAG_DELAY_MS,
          hasPressedStyle: !isActive,
        };
    const showRowActions = () =>
      showActionSheet({
        title: rowProps.title,
        actions: [...getMoveActions(index), ...getExtraActions(item)],
      });
    return (
      <ScaleDecorator activeScale={1.03}>
        <View style={[styles.reorderableRow, isActive && styles.draggedRow]}>
          <ListRow
            {...rowProps}
            {...dragProps}
            accessory={
              <IconButton
                icon="grip-lines"
                variant="plain"
                label={t('common.arrange', {title: rowProps.title})}
                isDisabled={isOffline}
                onPress={showRowActions}
                {...dragProps}
              />
            }
          />
        </View>
      </ScaleDecorator>
    );
  };

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      // `enabled` reaches the scroll gesture, which would win over a fast drag.
      enabled={!isDragging}
      onDragBegin={() => setIsDragging(true)}
      onRelease={() => setIsDragging(false)}
      onDragEnd={({from, to}) => from !== to && onMove(from, to)}
      onScrollOffsetChange={reportScrollOffset}
      refreshControl={
        isRefreshable ? (
          <SyncRefreshControl
            ControlComponent={RefreshControl}
            enabled={!isDragging}
          />
        ) : undefined
      }
      containerStyle={layout.fill}
      style={layout.fill}
      contentContainerStyle={getScrollContentStyle(insets)}
      {...listProps}
    />
  );
};

export default ReorderableList;
