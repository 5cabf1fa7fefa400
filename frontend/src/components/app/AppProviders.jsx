import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import DeviceServicesContext from '../../context/DeviceServicesContext';
import DialogProvider from '../common/sheets/DialogProvider';
import ToastHost from '../common/ToastHost';
import ErrorBoundary from './ErrorBoundary';
import LanguageProvider from './LanguageProvider';
import ThemeProvider from './ThemeProvider';

const AppProviders = ({store, deviceServices, children}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StoreProvider store={store}>
          <DeviceServicesContext value={deviceServices}>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <DialogProvider>{children}</DialogProvider>
                  <ToastHost />
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </DeviceServicesContext>
        </StoreProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default AppProviders;
