import ScrollOffsetContext from '../../../context/ScrollOffsetContext';
import useHeaderCollapse from '../../../hooks/useHeaderCollapse';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** A screen whose header takes over the `title` when its DetailHeading scrolls away. */
const DetailScreen = ({title, actions, children}) => {
  const {isCollapsed, handleScrollOffset} = useHeaderCollapse();
  return (
    <Screen>
      <ScreenHeader title={isCollapsed ? title : null} titleLineCount={1}>
        {actions}
      </ScreenHeader>
      <ScrollOffsetContext value={handleScrollOffset}>
        {children}
      </ScrollOffsetContext>
    </Screen>
  );
};

export default DetailScreen;
