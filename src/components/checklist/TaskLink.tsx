import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { TextButton } from '../ui/Button';
import { isVendorCategory } from '../vendors/labels';

/** Opens the tool or the vendors that help with a preset task. */
export function TaskLink({
  link,
  className,
}: {
  link: string | null;
  className?: string;
}): ReactNode {
  const isTool = link === 'guests' || link === 'budget';
  if (!isTool && !isVendorCategory(link)) return null;
  return (
    <TextButton
      label={t(`checklist.links.${link}`)}
      onPress={() => router.navigate(isTool ? `/plan?tool=${link}` : `/vendors?category=${link}`)}
      className={className}
    />
  );
}
