import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeError, t } from '@/i18n';
import { recheckConnection, useConnection } from '@/store/connection';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  level?: 1 | 2;
}

export function LoadFailure({ error, onRetry, level }: Props): ReactNode {
  const online = useConnection((connection) => connection.online);
  return (
    <EmptyState
      level={level}
      picture={online ? CloudAlert : CloudOff}
      title={t(online ? 'common.loadFailed' : 'common.offline')}
      message={online ? describeError(error) : t('common.offlineAdvice')}
    >
      <Button
        look="secondary"
        label={t('common.tryAgain')}
        onPress={online ? onRetry : recheckConnection}
      />
    </EmptyState>
  );
}
