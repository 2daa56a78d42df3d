import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { limits } from '../../../domain/limits';
import type { Photo, Stage } from '../../../domain/records/photo';
import { useDraftActions } from '../../../state/draftActions';
import { useOpenJob } from '../../../state/openJob';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Row, Stack } from '../../../ui/layout';
import { useOverlay } from '../../../ui/overlays';
import { Text } from '../../../ui/Text';
import { usePalette } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touch } from '../../../ui/Touch';
import { StoredPicture } from '../../shared/StoredPicture';
import { useAction } from '../../shared/useAction';
import { useImagePicker, type ImageSource } from '../../shared/useImagePicker';
import { useWords } from '../../shared/words';

const sources: ImageSource[] = ['camera', 'gallery'];

const styles = StyleSheet.create({
  strip: { gap: space.s, paddingBottom: space.xs },
  thumbnail: { width: 104, height: 84, borderRadius: radius.m, overflow: 'hidden' },
});

export const PhotoStrip = memo(function PhotoStrip({ stage }: { stage: Stage }): ReactNode {
  const t = useWords();
  const { sunken } = usePalette();
  const show = useOverlay();
  const draft = useDraftActions();
  const pickFrom = useImagePicker(limits.photoSide);
  const photos = useOpenJob(({ detail }) => detail.photos).filter((photo) => photo.stage === stage);
  const add = useAction(
    (source: ImageSource) => draft.addPhotos(stage, pickFrom[source]),
    t('photos.notAdded'),
  );

  const view = useAction(async (photo: Photo, title: string) => {
    const remove = await show<true>((close) => (
      <Dialog title={title} dismiss={{ label: t('common.close'), onPress: () => close(null) }}>
        <View style={{ aspectRatio: 4 / 3 }}>
          <StoredPicture name={photo.path} fit="contain" />
        </View>
        <Button
          kind="danger"
          icon="delete"
          label={t('photos.remove')}
          onPress={() => close(true)}
        />
      </Dialog>
    ));
    if (remove) await draft.removePhoto(photo.id);
  });

  return (
    <Stack gap="xs">
      <Text kind="label">{t(`photos.${stage}`)}</Text>
      {photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {photos.map((photo, index) => {
            const label = t(`photos.one.${stage}`, { number: index + 1 });
            return (
              <Touch
                key={photo.id}
                label={label}
                onPress={() => view.run(photo, label)}
                style={[styles.thumbnail, { backgroundColor: sunken }]}
              >
                <StoredPicture name={photo.path} fit="cover" />
              </Touch>
            );
          })}
        </ScrollView>
      )}
      <Row wrap>
        {sources.map((source) => (
          <Button
            key={source}
            grow
            icon={source}
            text={t(`photos.${source}`)}
            label={`${t(`photos.${source}`)}, ${t(`photos.${stage}`)}`}
            busy={add.busy}
            onPress={() => add.run(source)}
          />
        ))}
      </Row>
    </Stack>
  );
});
