import AtTheTableScreen from '../screens/library/AtTheTableScreen';
import HandoutDisplayScreen from '../screens/library/HandoutDisplayScreen';
import LibraryItemDetailScreen from '../screens/library/LibraryItemDetailScreen';
import LibraryItemEditorScreen from '../screens/library/LibraryItemEditorScreen';

export default {
  LibraryItemDetail: {component: LibraryItemDetailScreen},
  LibraryItemEditor: {component: LibraryItemEditorScreen},
  AtTheTable: {component: AtTheTableScreen, options: {animation: 'fade'}},
  // A player who holds the phone must not swipe back into the organizer's notes.
  HandoutDisplay: {
    component: HandoutDisplayScreen,
    options: {animation: 'fade', gestureEnabled: false},
  },
};
