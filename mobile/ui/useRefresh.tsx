import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl } from 'react-native';
import { IconButton } from './IconButton';
import { colors } from './theme';
import { checkConnection, isOnline } from '@/services/connection';

/** Pull-to-refresh for a list, and the button that stands in for it on the web. */
export function useRefresh(reload: () => Promise<unknown>) {
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    try {
      if (!isOnline()) await checkConnection();
      if (isOnline()) await reload();
    } finally {
      setRefreshing(false);
    }
  }

  if (Platform.OS === 'web') {
    return {
      button: (
        <IconButton icon="refresh-cw" label={t('refresh')} busy={refreshing} onPress={refresh} />
      ),
    };
  }
  return {
    control: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={() => void refresh()}
        colors={[colors.teal]}
        tintColor={colors.teal}
      />
    ),
  };
}
