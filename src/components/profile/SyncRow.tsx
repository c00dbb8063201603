import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { isProblem } from '@/domain/problem';
import { dotted } from '@/domain/text';
import { describeError, t } from '@/i18n';
import { flushMessages, useChat } from '@/store/chat/messages';
import { useConnection } from '@/store/connection';
import { attempt, toast } from '@/store/feedback';
import { syncPlan, usePlan } from '@/store/plan';
import { TextButton } from '../ui/Button';
import { Row } from '../ui/Row';

async function syncNow(): Promise<void> {
  await Promise.all([syncPlan(), flushMessages()]);
  toast(t('profile.sync.done'));
}

export function SyncRow(): ReactNode {
  const online = useConnection((connection) => connection.online);
  const failure = usePlan((plan) => (isProblem(plan.failure, 'offline') ? null : plan.failure));
  const changes = usePlan((plan) => plan.waiting);
  const messages = useChat((chat) => chat.unsent.length);
  const syncing = useMutation({ mutationFn: syncNow });

  const waiting = dotted(
    changes > 0 && t('profile.sync.changes', { count: changes }),
    messages > 0 && t('profile.sync.messages', { count: messages }),
  );
  if (!online) {
    return (
      <Row
        icon={CloudOff}
        tint={waiting ? 'warning' : 'neutral'}
        title={waiting || t('profile.sync.nothingWaiting')}
        caption={t('profile.sync.offline')}
      />
    );
  }
  const isBehind = waiting !== '' || !!failure;
  return (
    <Row
      icon={isBehind ? CloudUpload : CloudCheck}
      tint={isBehind ? 'warning' : 'accent'}
      title={waiting || t(failure ? 'profile.sync.failed' : 'profile.sync.upToDate')}
      caption={failure ? describeError(failure) : null}
      trailing={
        <TextButton
          label={t(syncing.isPending ? 'profile.sync.syncing' : 'profile.sync.now')}
          onPress={() => attempt(syncing.mutateAsync())}
        />
      }
    />
  );
}
