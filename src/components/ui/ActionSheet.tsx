import type { ReactNode } from 'react';
import { RowGroup } from './Card';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  actions: RowProps[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => {
              onClose();
              action.onPress?.();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
