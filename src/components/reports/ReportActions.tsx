import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { actionsOn, type FiledReport, type ReportAction } from '@/domain/moderation';
import { useReportAction } from '@/hooks/reports/useReports';
import { t } from '@/i18n';
import { confirm, toast } from '@/store/feedback';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import type { Glyph } from '../ui/Icon';
import { FailureNotice } from '../ui/Notice';
import { StickyBar } from '../ui/Screen';

const ICONS: Record<ReportAction, Glyph> = {
  dismiss: Check,
  hideReview: EyeOff,
  showReview: Eye,
  removeListing: Trash,
  stopAuthor: Ban,
  restoreAuthor: UserCheck,
};

function isSevere(action: ReportAction): action is 'removeListing' | 'stopAuthor' {
  return action === 'removeListing' || action === 'stopAuthor';
}

export function ReportActions({ report }: { report: FiledReport }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const acting = useReportAction(report.id);
  const actions = actionsOn(report);
  const name = report.evidence.authorName;
  if (actions.length === 0) return null;

  const act = async (action: ReportAction): Promise<void> => {
    const confirmed =
      !isSevere(action) ||
      (await confirm({
        title: t(`reports.actions.${action}.question`, { name }),
        message: t(`reports.actions.${action}.effect`),
        confirmLabel: t(`reports.actions.${action}.confirm`),
        destructive: true,
      }));
    if (confirmed)
      acting.mutate(action, {
        onSuccess: () => toast(t(`reports.actions.${action}.done`, { name })),
      });
  };

  return (
    <StickyBar>
      <FailureNotice error={acting.error} />
      <Button
        look={report.status === 'open' ? 'primary' : 'secondary'}
        label={t(report.status === 'open' ? 'reports.decide' : 'reports.moreActions')}
        busy={acting.isPending}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ActionSheet
          title={t('reports.decide')}
          onClose={() => setChoosing(false)}
          actions={actions.map((action) => ({
            icon: ICONS[action],
            tint: isSevere(action) ? 'danger' : 'neutral',
            title: t(`reports.actions.${action}.title`, { name }),
            caption: t(`reports.actions.${action}.effect`),
            onPress: () => void act(action),
          }))}
        />
      )}
    </StickyBar>
  );
}
