import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ListField, ListKind } from '@/domain/lists/kind';
import { layOut, withColumnAs, type Layout } from '@/domain/lists/layout';
import { readRows, type Reading } from '@/domain/lists/reader';
import { pickList } from '@/store/lists';
import { useSaving, type Saving } from '../useSaving';

export interface Preview<Row> extends Layout, Reading<Row> {
  unticked: Record<string, boolean>;
  tick: (key: string, ticked: boolean) => void;
  readColumnAs: (column: number, field: ListField | null) => void;
}

interface ListImport<Row> extends Saving {
  /** Null until a list has been given. */
  preview: Preview<Row> | null;
  readPasted: (text: string) => void;
  readFile: () => void;
  startOver: () => void;
}

export function useListImport<Row>(kind: ListKind<Row>): ListImport<Row> {
  const [layout, setLayout] = useState<Layout | null>(null);
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  const reading = useMemo(() => layout && readRows(kind, layout), [kind, layout]);
  const saving = useSaving();
  const step = useMutation({ mutationFn: (work: () => Promise<void>) => work() });

  const read = (text: () => Promise<string | null> | string): void =>
    step.mutate(async () => {
      const given = await text();
      if (given === null) return;
      setLayout(layOut(kind, given));
      setUnticked({});
    });

  return {
    ...saving,
    preview: layout &&
      reading && {
        ...layout,
        ...reading,
        unticked,
        tick: (key, ticked) => setUnticked((others) => ({ ...others, [key]: !ticked })),
        readColumnAs: (column, field) => setLayout(withColumnAs(layout, column, field)),
      },
    readPasted: (text) => read(() => text),
    readFile: () => read(() => pickList(kind.maxMegabytes)),
    startOver: () => {
      if (saving.busy) return;
      saving.forgetFailure();
      setLayout(null);
    },
    failure: layout ? saving.failure : step.error,
  };
}
