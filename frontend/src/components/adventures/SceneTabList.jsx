import {useCallback, useEffect, useRef} from 'react';
import {FlatList} from 'react-native';
import useStyles from '../../hooks/useStyles';
import sceneStyles, {SCENE_TAB_STRIDE} from '../../styles/components/scenes';
import SceneTab from './SceneTab';

const getTabLayout = (scenes, index) => ({
  index,
  length: SCENE_TAB_STRIDE,
  offset: index * SCENE_TAB_STRIDE,
});

/** A virtualized line of tabs that keeps the selected scene in view. */
const SceneTabList = ({sceneArray}) => {
  const {control, scenes, selectedIndex, selectScene} = sceneArray;
  const styles = useStyles(sceneStyles);
  const listRef = useRef(null);

  // Half of the previous tab stays visible, which shows that the list scrolls.
  const scrollToSelectedTab = useCallback(
    () =>
      listRef.current.scrollToOffset({
        offset: Math.max(0, selectedIndex - 0.5) * SCENE_TAB_STRIDE,
      }),
    [selectedIndex],
  );

  useEffect(() => {
    scrollToSelectedTab();
  }, [scrollToSelectedTab]);

  return (
    <FlatList
      ref={listRef}
      role="tablist"
      horizontal
      data={scenes}
      getItemLayout={getTabLayout}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToSelectedTab}
      style={styles.tabList}
      contentContainerStyle={styles.tabListContent}
      renderItem={({index}) => (
        <SceneTab
          control={control}
          index={index}
          isSelected={index === selectedIndex}
          onPress={() => selectScene(index)}
        />
      )}
    />
  );
};

export default SceneTabList;
