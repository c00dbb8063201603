import type { ReactNode } from 'react';
import type { Sums } from '@/domain/budget';
import { Meter } from '../ui/Meter';

export function PaidMeter({ sums: { planned, paid, remaining } }: { sums: Sums }): ReactNode {
  return <Meter total={planned} parts={remaining < 0 ? { danger: paid } : { accent: paid }} />;
}
