import {useState} from 'react';
import AppProviders from './components/app/AppProviders';
import RootNavigator from './navigation/RootNavigator';
import createStore from './store/createStore';

/** `deviceServices` holds everything that needs a phone's native code. */
const App = ({deviceServices, apiBaseUrl}) => {
  const [store] = useState(() => createStore({deviceServices, apiBaseUrl}));
  return (
    <AppProviders store={store} deviceServices={deviceServices}>
      <RootNavigator />
    </AppProviders>
  );
};

export default App;
