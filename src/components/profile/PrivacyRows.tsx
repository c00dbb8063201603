import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { GroupLabel } from '../ui/Section';

export function PrivacyRows(): ReactNode {
  return (
    <>
      <GroupLabel label={t('privacy.group')} />
      <RowGroup>
        <Row
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => router.push('/privacy')}
        />
      </RowGroup>
    </>
  );
}
