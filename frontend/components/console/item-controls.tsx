import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { capitalised } from '@/utils/format';
import { goTo } from '@/utils/navigate';

interface Props {
  /** What kind of thing it is, as "post". */
  noun: string;
  name: string;
  editPath: string;
  /** What deleting takes with it. */
  loss: string;
  /** Resolves to undefined when it was refused, as an action's `run` does. */
  onDelete: () => Promise<unknown>;
  deleting: boolean;
}

/** An organizer's Edit and Delete, under something that attendees see without them. */
export function ItemControls({ noun, name, editPath, loss, onDelete, deleting }: Props): ReactNode {
  async function ask(): Promise<void> {
    const question = { title: `Delete “${name}”?`, message: loss, yes: `Delete ${noun}`, destructive: true };
    if ((await confirm(question)) && (await onDelete())) toast(`${capitalised(noun)} deleted`);
  }
  return (
    <Row wrap>
      <Button
        look="soft"
        icon="create-outline"
        label="Edit"
        spokenLabel={`Edit ${name}`}
        onPress={() => goTo(editPath)}
      />
      <Button
        look="destructive"
        icon="trash-outline"
        label="Delete"
        spokenLabel={`Delete ${name}`}
        busy={deleting}
        onPress={ask}
      />
    </Row>
  );
}
