import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useDevice, type Appearance } from '@/store/device';
import { GroupLabel } from '../ui/Section';
import { Segments } from '../ui/Segments';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceChoice(): ReactNode {
  const appearance = useDevice((device) => device.appearance);
  return (
    <>
      <GroupLabel label={t('profile.appearance')} />
      <Segments
        label={t('profile.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={appearance}
        onChange={(chosen) => useDevice.setState({ appearance: chosen })}
      />
    </>
  );
}
