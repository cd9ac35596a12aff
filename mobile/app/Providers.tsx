import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from '@/services/query-client';
import { store } from '@/store/store';
import { DialogHost } from '@/ui/Dialog';
import { PaperTheme } from '@/ui/PaperTheme';
import { PhoneInputProvider } from '@/ui/phone-input';
import { ToastHost } from '@/ui/Toast';

export function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider>
      <PhoneInputProvider>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <PaperTheme>
              {children}
              <DialogHost />
              <ToastHost />
            </PaperTheme>
          </QueryClientProvider>
        </StoreProvider>
      </PhoneInputProvider>
    </SafeAreaProvider>
  );
}
