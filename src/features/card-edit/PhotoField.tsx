import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Chip, ChipRow, Icon, PhotoCaptureModal, Thumbnail } from '../../components';
import { useClient, usePlatform } from '../../context';
import type { PhotoId } from '../../platform';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { CardValues } from './card-values';

const PHOTO_SIZE = 88;

export function PhotoField({ form }: { form: UseFormReturn<CardValues> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useClient();
  const { photos } = usePlatform();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [hasGalleryFailed, setHasGalleryFailed] = useState(false);
  const [title, photoUrl, photoId] = useWatch({
    control: form.control,
    name: ['title', 'photoUrl', 'photoId'],
  });
  const uri = photoId ? photos.getUri(photoId) : photoUrl && client.getMediaUrl(photoUrl);

  function setPhoto(newPhotoId: PhotoId | null): void {
    setIsCameraOpen(false);
    setHasGalleryFailed(false);
    if (newPhotoId) form.setValue('photoId', newPhotoId, { shouldDirty: true });
  }

  function pickFromGallery(): void {
    photos.pickFromGallery().then(setPhoto, () => setHasGalleryFailed(true));
  }

  function removePhoto(): void {
    form.setValue('photoId', null, { shouldDirty: true });
    form.setValue('photoUrl', null, { shouldDirty: true });
  }

  return (
    <>
      <View style={styles.row}>
        {uri || title.trim() ? (
          <Thumbnail name={title} uri={uri} size={PHOTO_SIZE} />
        ) : (
          <View style={styles.placeholder}>
            <Icon name="image-outline" size={32} color="textSecondary" />
          </View>
        )}
        <View style={styles.actions}>
          <ChipRow wrap>
            <Chip
              icon="camera-outline"
              label={t('cardEdit.photo.camera')}
              onPress={() => setIsCameraOpen(true)}
            />
            <Chip
              icon="images-outline"
              label={t('cardEdit.photo.gallery')}
              onPress={pickFromGallery}
            />
            {Boolean(uri) && (
              <Chip icon="trash-outline" label={t('cardEdit.photo.remove')} onPress={removePhoto} />
            )}
          </ChipRow>
        </View>
      </View>
      {hasGalleryFailed && <Banner tone="danger" message={t('cardEdit.photo.galleryFailed')} />}
      {isCameraOpen && (
        <PhotoCaptureModal
          title={t('cardEdit.photo.title')}
          hint={t('cardEdit.photo.hint')}
          shape="square"
          onPhoto={setPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  placeholder: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  actions: { flex: 1 },
}));
