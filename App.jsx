import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {LanguageProvider} from './src/context/LanguageContext';
import {ServicesContext} from './src/context/ServicesContext';
import {SettingsProvider} from './src/context/SettingsContext';
import {SnackbarProvider} from './src/context/SnackbarContext';
import {ThemeProvider} from './src/context/ThemeContext';
import {TodayProvider} from './src/context/TodayContext';
import RootNavigator from './src/navigation/RootNavigator';
import AppFrame from './src/startup/AppFrame';
import CatalogProvider from './src/startup/CatalogProvider';
import DatabaseProvider from './src/startup/DatabaseProvider';
import ErrorBoundary from './src/startup/ErrorBoundary';
import ProfileProvider from './src/startup/ProfileProvider';

function App({services}) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SettingsProvider>
              <LanguageProvider>
                <ThemeProvider>
                  <AppFrame>
                    <ErrorBoundary>
                      <Diary />
                    </ErrorBoundary>
                  </AppFrame>
                </ThemeProvider>
              </LanguageProvider>
            </SettingsProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function Diary() {
  return (
    <TodayProvider>
      <SnackbarProvider>
        <DatabaseProvider>
          <ProfileProvider>
            <CatalogProvider>
              <RootNavigator />
            </CatalogProvider>
          </ProfileProvider>
        </DatabaseProvider>
      </SnackbarProvider>
    </TodayProvider>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default App;
