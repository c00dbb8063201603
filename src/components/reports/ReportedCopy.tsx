import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import type { Evidence, FiledReport } from '@/domain/moderation';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { formatDayOf, formatTimeOf } from '@/store/clock';
import { Gallery } from '../gallery/Gallery';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function Words({ title, caption, body }: Record<'title' | 'caption' | 'body', string>): ReactNode {
  return (
    <View className="gap-1 p-3.5">
      <Text variant="strong">{title}</Text>
      <Text variant="caption">{caption}</Text>
      <Text selectable>{body}</Text>
    </View>
  );
}

function ListingCopy({
  title,
  designer,
  description,
  priceJmd,
  photoUrls,
}: Evidence['listing']): ReactNode {
  return (
    <>
      <View className="h-60">
        <Gallery title={title} bucket="dresses" paths={photoUrls} fallback="dress" />
      </View>
      <Words title={title} caption={dotted(designer, formatMoney(priceJmd))} body={description} />
    </>
  );
}

function ReviewCopy({ vendorName, rating, text }: Evidence['review']): ReactNode {
  return <Words title={vendorName} caption={t('reports.rated', { rating })} body={text} />;
}

function ThreadCopy({ title, messages = [] }: Evidence['thread']): ReactNode {
  return (
    <View className="gap-2 p-3.5">
      <Text variant="strong">{title}</Text>
      {messages.length === 0 && <Text variant="caption">{t('reports.noMessages')}</Text>}
      {messages.map(({ senderName, byAuthor, text, sentAt }, index) => (
        <View
          key={index}
          className={twJoin(
            'max-w-[88%] rounded-card px-3 py-2',
            byAuthor ? 'self-start bg-warning-soft' : 'self-end bg-sunken',
          )}
        >
          <Text variant="caption">
            {dotted(senderName, formatDayOf(sentAt, 'short'), formatTimeOf(sentAt))}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </View>
  );
}

/** What was reported, whatever has been edited or deleted since. */
export function ReportedCopy({ report }: { report: FiledReport }): ReactNode {
  return (
    <Card>
      {report.kind === 'listing' && <ListingCopy {...report.evidence} />}
      {report.kind === 'review' && <ReviewCopy {...report.evidence} />}
      {report.kind === 'thread' && <ThreadCopy {...report.evidence} />}
    </Card>
  );
}
