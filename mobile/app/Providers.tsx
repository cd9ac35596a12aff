import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from '@/services/query-client';
import { store } from '@/store/store';
import { DialogHost } from '@/ui/Dialog';
import { PaperTheme } from '@/ui/PaperTheme';
import { ToastHost } from '@/ui/Toast';

export function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <PaperTheme>
                {children}
                <DialogHost />
                <ToastHost />
              </PaperTheme>
            </QueryClientProvider>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
