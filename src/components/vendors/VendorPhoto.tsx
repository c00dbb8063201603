import type { ReactNode } from 'react';
import type { VendorSummary } from '@/types/catalogue';
import { Photo } from '../ui/Photo';
import { CATEGORY_SCENES } from './labels';

export function VendorPhoto({
  vendor,
  className,
}: {
  vendor: VendorSummary;
  className: string;
}): ReactNode {
  return (
    <Photo
      bucket="catalogue"
      path={vendor.photo_urls[0]}
      fallback={CATEGORY_SCENES[vendor.category]}
      className={className}
    />
  );
}
