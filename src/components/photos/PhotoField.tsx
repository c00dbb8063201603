import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { use, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Linking, useWindowDimensions, View } from 'react-native';
import type { FormPhoto } from '@/domain/photos';
import { isProblem } from '@/domain/problem';
import { usePhotoTray } from '@/hooks/photos/usePhotoTray';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import type { TrayRules } from '@/store/photoTray';
import { Button } from '../ui/Button';
import { FieldFrame, type FieldProps } from '../ui/form/FieldFrame';
import { FormIsSaving } from '../ui/form/FormScreen';
import { Icon } from '../ui/Icon';
import { FailureNotice } from '../ui/Notice';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { PhotoActions } from './PhotoActions';
import { PhotoTile } from './PhotoTile';

interface Props extends TrayRules {
  /** Whether order matters, with the first photo as the cover. */
  ordered?: boolean;
  onChange?: (photos: FormPhoto[]) => void;
}

/**
 * Its rule is `photoList`, and its starting value `storedPhotos`. It must stay mounted for as long
 * as its form is open, because on leaving it deletes whatever no saved row uses.
 */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ordered = true,
  onChange,
  ...rules
}: Omit<FieldProps<Values, Output>, 'optional'> & Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const tray = usePhotoTray(rules, {
    value: field.value,
    saving: use(FormIsSaving),
    onChange: (photos) => {
      onChange?.(photos);
      field.onChange(photos);
    },
  });
  const [chosen, setChosen] = useState<string | null>(null);
  const { width } = useWindowDimensions();
  const cell = { width: width < 560 ? '33.33%' : '25%', aspectRatio: 0.92, padding: 5 } as const;
  const { photos, refusal } = tray;
  const { bucket, max } = rules;
  const failure = photos.find(({ state }) => state === 'failed')?.failure;

  return (
    <FieldFrame
      label={max > 1 ? t('photos.counted', { label, number: photos.length, max }) : label}
      hint={hint}
      error={fieldState.error}
    >
      <View className="-m-[5px] flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.path} style={cell}>
            <PhotoTile
              bucket={bucket}
              photo={photo}
              number={index + 1}
              isCover={ordered && index === 0 && photos.length > 1}
              onPress={() => setChosen(photo.path)}
            />
          </View>
        ))}
        {photos.length < max && (
          <View style={cell}>
            <Tap
              aria-label={`${t('photos.add')}: ${label}`}
              onPress={() => void tray.pick()}
              className="flex-1 items-center gap-1 rounded-input border-[1.5px] border-dashed border-outline"
            >
              <Icon glyph={ImagePlus} tone="accent" size={24} />
              <Text variant="control" tone="accent">
                {t('photos.add')}
              </Text>
            </Tap>
          </View>
        )}
      </View>
      <FailureNotice error={refusal} />
      {isProblem(refusal, 'photos_denied') && (
        <Button
          look="secondary"
          label={t('photos.openSettings')}
          onPress={() => attempt(Linking.openSettings())}
        />
      )}
      <FailureNotice error={failure} />
      {!!failure && (
        <Button look="secondary" icon={RotateCw} label={t('photos.retry')} onPress={tray.retry} />
      )}
      {chosen && (
        <PhotoActions tray={tray} path={chosen} ordered={ordered} onClose={() => setChosen(null)} />
      )}
    </FieldFrame>
  );
}
