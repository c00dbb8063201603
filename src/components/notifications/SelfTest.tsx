import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { sendTestPush, TEST_STEPS, type TestStep } from '@/notifications/selfTest';
import { RowGroup } from '../ui/Card';
import { FailureNotice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { KIND_ICONS } from './icons';

export function SelfTest(): ReactNode {
  const [step, setStep] = useState<TestStep>('permission');
  const test = useMutation({ mutationFn: () => sendTestPush(setStep) });
  const passed = test.isSuccess ? TEST_STEPS.length : TEST_STEPS.indexOf(step);
  return (
    <RowGroup>
      <Row
        icon={KIND_ICONS.test}
        title={t('notifications.test.title')}
        caption={t(`notifications.test.status.${test.status}`, {
          step: t(`notifications.test.steps.${step}`),
        })}
        onPress={() => !test.isPending && test.mutate()}
      />
      {!test.isIdle && (
        <View className="gap-3 p-3.5">
          <View className="flex-row flex-wrap gap-1.5">
            {TEST_STEPS.map((each, index) => {
              const name = t(`notifications.test.steps.${each}`);
              if (index < passed) return <Tag key={each} tint="accent" label={`✓ ${name}`} />;
              if (index === passed && test.isError)
                return <Tag key={each} tint="danger" label={`✕ ${name}`} />;
              return <Tag key={each} label={name} />;
            })}
          </View>
          <FailureNotice error={test.error} />
        </View>
      )}
    </RowGroup>
  );
}
