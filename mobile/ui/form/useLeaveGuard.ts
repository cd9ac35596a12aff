import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../Dialog';

/** Asks before typed text is lost. Call the returned function to leave without being asked. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const free = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasChanges || free.current) return;
        event.preventDefault();
        void confirm({
          title: t('discard.title'),
          message: t('discard.message'),
          confirmLabel: t('discard.confirm'),
          cancelLabel: t('discard.stay'),
        }).then((leave) => leave && navigation.dispatch(event.data.action));
      }),
    [hasChanges, navigation, t],
  );
  return () => void (free.current = true);
}
