import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { TextButton } from '../ui/Button';

/** Opens the tool that helps with a preset task. */
export function TaskLink({
  link,
  className,
}: {
  link: string | null;
  className?: string;
}): ReactNode {
  if (link !== 'guests') return null;
  return (
    <TextButton
      label={t(`checklist.links.${link}`)}
      onPress={() => router.navigate(`/plan?tool=${link}`)}
      className={className}
    />
  );
}
