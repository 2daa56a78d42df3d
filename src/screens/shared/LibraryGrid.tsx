import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { LibraryGallery } from '../../ports';
import { useLibraryPhotos } from '../../state/media';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { EmptyState, Notice } from '../../ui/Notice';
import { Tag } from '../../ui/Tag';
import { usePalette } from '../../ui/theme';
import { column, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { OverlayPage } from './OverlayPage';
import { PagedList } from './PagedList';
import { useAction } from './useAction';
import { useWords } from './words';

interface Props {
  library: LibraryGallery;
  limited: boolean;
  limit: number;
  close(uris: string[] | null): void;
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, margin: 1 },
  chosen: { flex: 1, borderWidth: 4, padding: space.xs, alignItems: 'flex-end' },
});

export function LibraryGrid({ library, limited, limit, close }: Props): ReactNode {
  const t = useWords();
  const { accent } = usePalette();
  const photos = useLibraryPhotos(library);
  const [chosen, setChosen] = useState<string[]>([]);
  const widen = useAction(() => library.widenAccess().then(photos.retry));

  function toggle(uri: string): void {
    if (chosen.includes(uri)) setChosen(chosen.filter((other) => other !== uri));
    else if (limit === 1) setChosen([uri]);
    else if (chosen.length < limit) setChosen([...chosen, uri]);
  }

  return (
    <OverlayPage
      title={t('photos.gallery')}
      subtitle={t('photos.chosenOf', { chosen: chosen.length, limit })}
      onCancel={() => close(null)}
      footer={<Button kind="main" label={t('photos.useChosen')} onPress={() => close(chosen)} />}
    >
      {limited && (
        <Stack gap="s" style={[column, { padding: space.l }]}>
          <Notice text={t('photos.limited')} />
          <Button label={t('photos.widen')} onPress={widen.run} />
        </Stack>
      )}
      <PagedList
        read={photos}
        numColumns={3}
        empty={<EmptyState icon="gallery" title={t('photos.emptyLibrary')} />}
        row={(uri, index) => (
          <Touch
            role="checkbox"
            aria-checked={chosen.includes(uri)}
            label={t('photos.numbered', { number: index + 1 })}
            onPress={() => toggle(uri)}
            style={styles.cell}
          >
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            {chosen.includes(uri) && (
              <View style={[styles.chosen, { borderColor: accent }]}>
                <Tag text={String(chosen.indexOf(uri) + 1)} tone="accent" />
              </View>
            )}
          </Touch>
        )}
      />
    </OverlayPage>
  );
}
