import type { ReactNode } from 'react';
import { useConfirm } from '@/stores/confirm';
import { Button } from './button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

/** Shows the question that `confirm` asks. */
export function ConfirmDialog(): ReactNode {
  const open = useConfirm((state) => state.open);
  if (!open) return null;
  return (
    <Sheet centered title={open.title} onClose={() => open.answer(false)}>
      <Text>{open.message}</Text>
      <Row wrap>
        <Button grow look="secondary" label={open.no ?? 'Go back'} onPress={() => open.answer(false)} />
        <Button grow look={open.destructive ? 'danger' : 'main'} label={open.yes} onPress={() => open.answer(true)} />
      </Row>
    </Sheet>
  );
}
