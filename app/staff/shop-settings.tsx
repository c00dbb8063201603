import type { ReactNode } from 'react';
import { WithFetched } from '@/components/shell/WithFetched';
import { SettingsForm } from '@/components/shop/SettingsForm';
import { useSettingsToEdit } from '@/hooks/shop/useShop';
import { t } from '@/i18n';

export default function ShopSettingsRoute(): ReactNode {
  return (
    <WithFetched query={useSettingsToEdit()} screenTitle={t('shop.settings.title')}>
      {(settings) => <SettingsForm settings={settings} />}
    </WithFetched>
  );
}
