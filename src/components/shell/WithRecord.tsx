import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { usePlanRow } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { checkForChanges } from '@/store/heartbeat';
import type { PlanRows, TableName, Wedding } from '@/types/plan';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { StandIn } from './StandIn';
import { WithWedding } from './WithWedding';

/** A notification can name a record that this device has yet to pull, so it looks before it says. */
function MissingRecord(): ReactNode {
  const [checked, setChecked] = useState(false);
  useEffect(() => void checkForChanges().then(() => setChecked(true)), []);
  return checked ? (
    <EmptyState picture={SearchX} title={t('shell.gone.title')} message={t('shell.gone.message')}>
      <Button
        look="secondary"
        label={t('shell.gone.action')}
        onPress={() => router.dismissTo('/plan')}
      />
    </EmptyState>
  ) : (
    <Skeleton />
  );
}

interface Props<Name extends TableName> {
  table: Name;
  screenTitle: string;
  children: (row: PlanRows[Name], wedding: Wedding) => ReactNode;
}

/** Draws a screen for the planning record that the route's `id` names. */
export function WithRecord<Name extends TableName>({
  table,
  screenTitle,
  children,
}: Props<Name>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = usePlanRow(table, id);
  return (
    <WithWedding screenTitle={screenTitle}>
      {(wedding) =>
        row ? (
          children(row, wedding)
        ) : (
          <StandIn screenTitle={screenTitle}>
            <MissingRecord />
          </StandIn>
        )
      }
    </WithWedding>
  );
}
