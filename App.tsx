import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './src/components/feedback/CrashBoundary';
import { usePreferences } from './src/hooks/usePreferences';
import { RuntimeContext, useRuntime } from './src/hooks/useRuntime';
import { i18n } from './src/i18n/i18n';
import { phoneLanguage } from './src/i18n/languages';
import { Navigation } from './src/navigation/Navigation';
import { startRuntime, type Runtime } from './src/redux/runtime';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import { reportError } from './src/services/crash/report-error';
import type { Device } from './src/types/device';

type Launch = Runtime | 'failed';

// Android unmounts the app when it is swiped away, while tracking lives on.
// So a runtime starts once for its device, and outlives the views.
const launches = new WeakMap<Device, Promise<Launch>>();

function launchOn(device: Device): Promise<Launch> {
  const launch =
    launches.get(device) ??
    startRuntime(device).catch(async (error): Promise<Launch> => {
      launches.delete(device);
      reportError(device, error);
      await i18n.changeLanguage(phoneLanguage(device.locale.preferred()));
      return 'failed';
    });
  launches.set(device, launch);
  return launch;
}

export function App({ device }: { device: Device }) {
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    void launchOn(device).then(setLaunch);
  }, [device]);

  useEffect(() => {
    if (launch) {
      void device.lifecycle.hideSplash();
    }
  }, [device, launch]);

  if (!launch) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          {launch === 'failed' ? (
            <CrashScreen
              when="starting"
              onRestart={() => device.lifecycle.restart()}
            />
          ) : (
            <RuntimeContext value={launch}>
              <Provider store={launch.store}>
                <Running />
              </Provider>
            </RuntimeContext>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Running() {
  const { device, services } = useRuntime();
  const { theme } = usePreferences();
  return (
    <CrashBoundary
      onError={error => {
        reportError(device, error);
        // The outbox must still be sent.
        services.drawn.set(true);
      }}
      fallback={
        <CrashScreen
          when="running"
          theme={theme}
          onRestart={() => device.lifecycle.restart()}
        />
      }
    >
      <Navigation />
    </CrashBoundary>
  );
}
