import SearchScreen from '../screens/search/SearchScreen';

export default {
  Search: {component: SearchScreen},
};
