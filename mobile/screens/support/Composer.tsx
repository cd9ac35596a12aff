import { MAX_MESSAGE_LENGTH } from '@cropprice/core/support/schemas';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sendMessage } from './queries';
import { errorText } from '@/i18n/problems';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/form/Input';
import { useLeaveGuard } from '@/ui/form/useLeaveGuard';

export function Composer({ userId }: { userId?: string }) {
  const { t } = useTranslation('support');
  // The id changes with the text, so that only the very same message counts as a retry.
  const [draft, setDraft] = useState({ id: '', text: '' });
  const isBlank = draft.text.trim() === '';
  useLeaveGuard(!isBlank);
  const send = useMutation({
    mutationFn: (message: typeof draft) => sendMessage(userId, message),
    onSuccess: (_, sent) =>
      setDraft((current) => (current === sent ? { id: '', text: '' } : current)),
  });

  return (
    <View className="gap-2 border-t border-line px-4 py-3">
      {send.isError && <Banner tone="red" message={errorText(send.error)} />}
      <Input
        multiline
        minHeight={72}
        label={t('thread.message')}
        placeholder={t('thread.message')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft.text}
        onChangeText={(text) => setDraft({ id: randomUUID(), text })}
      />
      <Button
        icon="send"
        label={t('thread.send')}
        disabled={isBlank}
        busy={send.isPending}
        needsConnection
        onPress={() => send.mutate(draft)}
      />
    </View>
  );
}
