import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CONDITIONS,
  listingForm,
  MAX_LISTING_PHOTOS,
  type ListingDetails,
} from '@/domain/listings';
import { groupDigits } from '@/domain/money';
import { storedPhotos } from '@/domain/photos';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import type { Listing } from '@/types/dresses';
import { PhotoField } from '../photos/PhotoField';
import { SegmentsField, SelectField } from '../ui/form/ChoiceFields';
import { FormScreen } from '../ui/form/FormScreen';
import { MoneyField, TextField } from '../ui/form/TextFields';
import { PARISH_OPTIONS } from '../wedding/labels';

interface Props {
  title: string;
  submitLabel?: string;
  sellerId: string;
  listing?: Listing;
  above?: ReactNode;
  below?: ReactNode;
  onSave: (details: ListingDetails) => Promise<void>;
}

export function ListingForm({
  sellerId,
  listing,
  above,
  below,
  onSave,
  ...screen
}: Props): ReactNode {
  const form = useZodForm(
    listingForm,
    {
      photo_urls: storedPhotos(listing?.photo_urls),
      title: listing?.title ?? '',
      designer: listing?.designer ?? '',
      size: listing?.size ?? '',
      condition: listing?.condition ?? '',
      price_jmd: listing ? groupDigits(listing.price_jmd) : '',
      parish: listing?.parish ?? '',
      description: listing?.description ?? '',
    },
    onSave,
  );
  const { control } = form;

  return (
    <FormScreen form={form} {...screen}>
      {above}
      <PhotoField
        control={control}
        name="photo_urls"
        label={t('dresses.fields.photos')}
        bucket="dresses"
        folder={sellerId}
        max={MAX_LISTING_PHOTOS}
      />
      <TextField control={control} name="title" label={t('dresses.fields.title')} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <View className="min-w-[160px] flex-1">
          <TextField
            control={control}
            name="designer"
            label={t('dresses.fields.designer')}
            autoCapitalize="words"
            optional
          />
        </View>
        <View className="min-w-[100px] flex-1">
          <TextField
            control={control}
            name="size"
            label={t('dresses.fields.size')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      <SegmentsField
        control={control}
        name="condition"
        label={t('dresses.fields.condition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`dresses.conditions.${value}`) }))}
      />
      <MoneyField control={control} name="price_jmd" label={t('dresses.fields.price')} />
      <SelectField
        control={control}
        name="parish"
        label={t('dresses.fields.parish')}
        options={PARISH_OPTIONS}
      />
      <TextField
        control={control}
        name="description"
        label={t('dresses.fields.description')}
        hint={t('selling.descriptionHint')}
        multiline
        optional
      />
      {below}
    </FormScreen>
  );
}
