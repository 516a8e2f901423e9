import type { Photo } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Button, IconButton } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Picture } from '@/components/ui/picture';
import { Touchable } from '@/components/ui/touchable';
import { useAddPhotos, useDeletePhoto, usePhotos } from '@/hooks/use-gallery';
import { useWide } from '@/hooks/use-wide';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { colors, layout, radius, space } from '@/styles/tokens';
import { PhotoViewer } from './photo-viewer';
import { UploadStatus } from './upload-status';

function DeletePhoto({ photo, number }: { photo: Photo; number: number }): ReactNode {
  const remove = useDeletePhoto(photo.eventId);
  async function ask(): Promise<void> {
    const question = {
      title: 'Delete this photo?',
      message: 'It goes for good.',
      yes: 'Delete photo',
      destructive: true,
    };
    if ((await confirm(question)) && (await remove.run({ params: { id: photo.id } }))) toast('Photo deleted');
  }
  return (
    <IconButton
      icon="trash-outline"
      label={`Delete photo ${number}`}
      color={colors.danger}
      disabled={remove.busy}
      onPress={ask}
      style={styles.delete}
    />
  );
}

/** An event's photos. With `editing`, they can be added and deleted. */
export function PhotoGrid({ eventId, editing }: { eventId: string; editing?: boolean }): ReactNode {
  const query = usePhotos(eventId);
  const add = useAddPhotos();
  const [opened, setOpened] = useState<number>();
  const columns = useWide() ? 4 : 3;
  const tileWidth = Math.min(useWindowDimensions().width, layout.columns.feed) / columns;
  const photos = query.data ?? [];
  if (opened !== undefined && photos.length === 0) setOpened(undefined);

  return (
    <Screen
      title="Gallery"
      scroll={false}
      footer={
        editing && (
          <Button large icon="images-outline" label="Add photos" busy={add.busy} onPress={() => add.run(eventId)} />
        )
      }
    >
      <List
        key={columns}
        query={query}
        items={photos}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.grid}
        header={editing && <UploadStatus eventId={eventId} />}
        renderItem={(photo, index) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <Touchable label={`Open photo ${index + 1}`} onPress={() => setOpened(index)}>
              <Picture url={photo.url} width={tileWidth} alt="" style={styles.thumbnail} />
            </Touchable>
            {editing && <DeletePhoto photo={photo} number={index + 1} />}
          </View>
        )}
        empty={{
          icon: 'images-outline',
          title: 'No photos yet',
          message: editing ? 'Choose as many as you like at once.' : 'Photos appear here as the organizers add them.',
        }}
      />
      {opened !== undefined && (
        <PhotoViewer photos={photos} startAt={opened} loadMore={query.loadMore} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0 },
  cell: { padding: 2 },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: radius.sm, backgroundColor: colors.mint },
  delete: { position: 'absolute', top: space.xs, right: space.xs, backgroundColor: colors.card },
});
