import type { ComponentProps, ReactNode } from 'react';
import { Header } from './Header';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

type Props<Data> = ComponentProps<typeof QueryView<Data>> & {
  /** The header's, until the screen itself is drawn. */
  title?: string;
  /** Shown in place of the screen when the data is null. */
  missing?: ReactNode;
};

/** For a whole screen that cannot be drawn without its data: until then, a page with a way back. */
export function LoadedScreen<Data>({
  query,
  title = '',
  missing,
  children,
  placeholder,
}: Props<Data>) {
  if (query.data !== undefined && !(query.data === null && missing)) return children(query.data);
  return (
    <Screen>
      <Header title={title} />
      <QueryView query={query} placeholder={placeholder}>
        {() => missing}
      </QueryView>
    </Screen>
  );
}
