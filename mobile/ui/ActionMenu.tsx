import { type ComponentProps, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

interface Props {
  label: string;
  title: string;
  /** False leaves an action out. */
  actions: (ComponentProps<typeof MenuRow> | false)[];
  /** While an action waits for the server. */
  busy?: boolean;
}

/** A header's "more" button. Its sheet closes when an action is chosen. */
export function ActionMenu({ label, title, actions, busy }: Props) {
  const [open, setOpen] = useState(false);
  const closing = (action: () => unknown) => () => {
    setOpen(false);
    return action();
  };

  return (
    <>
      <IconButton icon="more-horizontal" label={label} busy={busy} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View className="px-6">
            {actions.map(
              (row) => row && <MenuRow key={row.label} {...row} onPress={closing(row.onPress)} />,
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}
