import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { signOut } from '@/store/session';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';
import { SyncRow } from './SyncRow';

export function AccountRows(): ReactNode {
  const profile = useProfile();
  const leaving = useMutation({ mutationFn: signOut });
  return (
    <>
      <GroupLabel label={t('profile.account')} />
      <RowGroup>
        <SyncRow />
        <Row
          icon={UserRound}
          title={t('profile.name.title')}
          caption={profile?.display_name}
          onPress={() => router.push('/account/name')}
        />
        <Row
          icon={KeyRound}
          title={t('profile.password.title')}
          onPress={() => router.push('/account/password')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={LogOut}
          title={t('profile.signOut')}
          caption={leaving.isPending ? t('profile.signingOut') : null}
          trailing={null}
          onPress={() => attempt(leaving.mutateAsync())}
        />
        <Row
          icon={Trash}
          tint="danger"
          title={t('profile.deletion.title')}
          onPress={() => router.push('/account/delete')}
        />
      </RowGroup>
    </>
  );
}
