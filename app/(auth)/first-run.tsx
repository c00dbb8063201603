import { useEffect, type ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { FirstPull } from '@/components/shell/FirstPull';
import { Button } from '@/components/ui/Button';
import { WeddingBasics, weddingInputOf } from '@/components/wedding/WeddingFields';
import { weddingForm } from '@/domain/wedding';
import { useProfile, useWedding } from '@/hooks/usePlanRows';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { startWedding } from '@/store/wedding';

export default function FirstRunRoute(): ReactNode {
  const profile = useProfile();
  const nothingToAsk = useWedding() !== undefined || profile?.role === 'staff';
  const form = useZodForm(weddingForm, weddingInputOf(), startWedding);

  useEffect(() => {
    if (nothingToAsk) goBack();
  }, [nothingToAsk]);

  if (!profile || nothingToAsk) return <FirstPull screenTitle={t('common.appName')} />;
  return (
    <AuthForm
      form={form}
      left={null}
      title={t('wedding.firstRun.title')}
      heading={t('wedding.firstRun.heading')}
      message={t('wedding.firstRun.message')}
      submitLabel={t('wedding.firstRun.action')}
      footer={
        <Button
          look="quiet"
          label={t('wedding.firstRun.skip')}
          onPress={() => goBack()}
          className="min-h-11"
        />
      }
    >
      <WeddingBasics control={form.control} />
    </AuthForm>
  );
}
