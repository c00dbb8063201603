import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { reviewForm } from '@/domain/reviews';
import { useLeave } from '@/hooks/useLeave';
import { useZodForm } from '@/hooks/useZodForm';
import { t } from '@/i18n';
import { confirm, toast } from '@/store/feedback';
import { postReview, withdrawReview } from '@/store/reviews';
import type { Vendor } from '@/types/catalogue';
import type { OwnReview } from '@/types/directory';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/form/FieldFrame';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextFields';
import { Notice } from '../ui/Notice';
import { ReviewedVendor } from './ReviewedVendor';
import { StarPicker } from './Stars';

interface Props {
  vendor: Vendor;
  review: OwnReview | null;
  /** The stars that were tapped on the way here, or 0. */
  rating: number;
}

export function ReviewForm({ vendor, review, rating }: Props): ReactNode {
  const leave = useLeave(`/vendor/${vendor.id}`);
  const form = useZodForm(
    reviewForm,
    { rating: review?.rating ?? rating, text: review?.text ?? '' },
    async (answers) => {
      await postReview(vendor.id, answers);
      leave();
      toast(t('reviews.saved'));
    },
  );
  const stars = useController({ control: form.control, name: 'rating' });

  async function withdraw(id: string): Promise<void> {
    if (
      await confirm({
        title: t('reviews.deleteTitle'),
        confirmLabel: t('common.delete'),
        destructive: true,
      })
    )
      await form.finishWith(() => withdrawReview(id).then(leave));
  }

  return (
    <FormScreen
      form={form}
      title={t(review ? 'reviews.edit' : 'reviews.write')}
      submitLabel={t(review ? 'common.save' : 'reviews.post')}
    >
      <ReviewedVendor vendor={vendor} />
      {review?.hidden && <Notice message={t('reviews.hidden')} />}
      <FieldFrame label={t('reviews.rating')} error={stars.fieldState.error}>
        <StarPicker rating={stars.field.value} onChange={stars.field.onChange} />
      </FieldFrame>
      <TextField
        control={form.control}
        name="text"
        label={t('reviews.yours')}
        hint={t('reviews.hint')}
        multiline
        className="min-h-36"
      />
      {review && !review.hidden && (
        <Button
          look="danger"
          label={t('reviews.delete')}
          onPress={() => void withdraw(review.id)}
        />
      )}
    </FormScreen>
  );
}
