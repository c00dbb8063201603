import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { signOut } from '@/store/session';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';

export function AccountRows(): ReactNode {
  const leaving = useMutation({ mutationFn: signOut });
  return (
    <>
      <GroupLabel label={t('profile.account')} />
      <RowGroup>
        <Row
          icon={LogOut}
          title={t('profile.signOut')}
          caption={leaving.isPending ? t('profile.signingOut') : null}
          trailing={null}
          onPress={() => attempt(leaving.mutateAsync())}
        />
      </RowGroup>
    </>
  );
}
