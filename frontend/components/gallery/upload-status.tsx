import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/stats';
import { Text } from '@/components/ui/text';
import { discardUploads, type PhotoUpload, retryUploads, usePhotoUploads } from '@/stores/photo-uploads';
import { colors, radius, space, tones } from '@/styles/tokens';
import { counted } from '@/utils/format';

const FAILURES_SHOWN = 3;

function Progress({ batch }: { batch: PhotoUpload[] }): ReactNode {
  const [current, ...later] = batch.filter(({ state }) => state === 'waiting');
  if (!current) return null;
  const done = batch.length - later.length - 1;
  return (
    <Card>
      <Text variant="control" role="status">
        Uploading photo {done + 1} of {batch.length}
      </Text>
      <ProgressBar label="Uploading photos" fraction={(done + current.sent) / batch.length} />
    </Card>
  );
}

function Failures({ failed }: { failed: PhotoUpload[] }): ReactNode {
  if (failed.length === 0) return null;
  const worthRetrying = failed.filter(({ error }) => error?.isPassing);
  return (
    <Banner tone="alert" title={`${counted(failed.length, 'photo was', 'photos were')} not added`}>
      {failed.slice(0, FAILURES_SHOWN).map(({ id, file, error }) => (
        <Row key={id}>
          <Image source={file.uri} alt="" style={styles.thumbnail} />
          <Column gap="none" grow>
            <Text variant="caption" color={tones.alert.text} numberOfLines={1}>
              {file.name}
            </Text>
            <Text variant="secondary" color={tones.alert.text}>
              {error?.message}
            </Text>
          </Column>
        </Row>
      ))}
      {failed.length > FAILURES_SHOWN && (
        <Text variant="secondary" color={tones.alert.text}>
          And {failed.length - FAILURES_SHOWN} more.
        </Text>
      )}
      <Row wrap>
        {worthRetrying.length > 0 && <Button label="Retry upload" onPress={() => retryUploads(worthRetrying)} />}
        <Button look="secondary" label="Discard" onPress={() => discardUploads(failed)} />
      </Row>
    </Banner>
  );
}

export function UploadStatus({ eventId }: { eventId: string }): ReactNode {
  const uploads = usePhotoUploads((state) => state.uploads).filter((upload) => upload.eventId === eventId);
  if (uploads.length === 0) return null;
  return (
    <Column style={styles.status}>
      <Progress batch={uploads.filter(({ state }) => state !== 'failed')} />
      <Failures failed={uploads.filter(({ state }) => state === 'failed')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { marginBottom: space.md },
  thumbnail: { width: 44, height: 44, borderRadius: radius.sm, backgroundColor: colors.card },
});
