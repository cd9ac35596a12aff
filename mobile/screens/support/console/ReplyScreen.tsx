import { Conversation } from '../Conversation';
import { useThread } from '../queries';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function ReplyScreen({ userId }: { userId: string }) {
  return (
    <Screen>
      <Header title={useThread(userId).data?.displayName ?? ''} />
      <Conversation userId={userId} />
    </Screen>
  );
}
