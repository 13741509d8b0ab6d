import '../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import type { AppAdapters } from './adapters/app-adapters';
import { OfflineMapProvider } from './components/map/OfflineMapProvider';
import { ThemeProviders } from './components/shell/ThemeProviders';
import { AdaptersProvider } from './hooks/useAdapters';
import { AppServicesProvider, PositionServicesProvider } from './hooks/useServices';
import { createAppServices } from './services/app-services';
import { createPositionServices } from './services/position';

/** Starts the services on `adapters` and returns the root component. */
export function createApp(adapters: AppAdapters): ComponentType {
  const services = createAppServices(adapters);
  const positionServices = createPositionServices(adapters);
  void preventAutoHideAsync();
  void services.start();

  return function App() {
    return (
      <AdaptersProvider value={adapters}>
        <AppServicesProvider value={services}>
          <PositionServicesProvider value={positionServices}>
            <QueryClientProvider client={services.queryClient}>
              <ThemeProviders>
                <OfflineMapProvider>
                  <ExpoRoot context={require.context('./app')} />
                </OfflineMapProvider>
              </ThemeProviders>
            </QueryClientProvider>
          </PositionServicesProvider>
        </AppServicesProvider>
      </AdaptersProvider>
    );
  };
}
