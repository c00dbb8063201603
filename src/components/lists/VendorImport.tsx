import { useMemo, useState, type ReactNode } from 'react';
import { vendorList, type KnownVendor, type ListedVendor } from '@/domain/lists/vendorList';
import { groupDigits } from '@/domain/money';
import { formatPhone } from '@/domain/phone';
import { dotted } from '@/domain/text';
import { useVendorImport } from '@/hooks/lists/useVendorImport';
import { useLeave } from '@/hooks/useLeave';
import { t } from '@/i18n';
import { toast } from '@/store/feedback';
import { Card } from '../ui/Card';
import { LiveText } from '../ui/LiveText';
import { Meter } from '../ui/Meter';
import { SwitchRow } from '../ui/SwitchRow';
import { priceRange } from '../vendors/labels';
import { ImportScreen } from './ImportScreen';

function captionOf({
  price_min_jmd = null,
  price_max_jmd = null,
  ...vendor
}: ListedVendor): string {
  return dotted(
    vendor.category && t(`vendors.categories.${vendor.category}`),
    vendor.town,
    vendor.parish,
    (price_min_jmd ?? price_max_jmd) !== null && priceRange({ price_min_jmd, price_max_jmd }),
    vendor.phone && formatPhone(vendor.phone),
    vendor.email,
  );
}

export function VendorImport({ known }: { known: KnownVendor[] }): ReactNode {
  const kind = useMemo(() => vendorList(known), [known]);
  const [publish, setPublish] = useState(true);
  const { run, progress } = useVendorImport();
  const leave = useLeave('/staff');

  async function save(vendors: ListedVendor[]): Promise<void> {
    const added = await run(vendors, publish);
    leave();
    toast(
      t('lists.vendors.imported', {
        added: groupDigits(added),
        updated: groupDigits(vendors.length - added),
      }),
    );
  }

  return (
    <ImportScreen
      subject="vendors"
      kind={kind}
      updates
      describe={(vendor) => ({ title: vendor.name, caption: captionOf(vendor) })}
      choices={() => (
        <Card>
          <SwitchRow
            title={t('lists.vendors.publish')}
            caption={t('lists.vendors.publishHint')}
            value={publish}
            onChange={setPublish}
          />
        </Card>
      )}
      progress={
        !!progress?.done && (
          <>
            <Meter total={progress.total} parts={{ accent: progress.done }} />
            <LiveText variant="caption" className="text-center">
              {t('lists.vendors.progress', {
                done: groupDigits(progress.done),
                total: groupDigits(progress.total),
              })}
            </LiveText>
          </>
        )
      }
      save={save}
    />
  );
}
