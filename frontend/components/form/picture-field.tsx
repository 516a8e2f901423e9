import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Picture } from '@/components/ui/picture';
import { useApiAction } from '@/hooks/use-api';
import type { FieldState } from '@/hooks/use-form';
import type { PickedFile } from '@/services/api';
import { pickPictures } from '@/services/pick-pictures';
import { toastProblem } from '@/stores/toast';
import { colors, radius, space } from '@/styles/tokens';
import { FieldFrame, type FieldLabels } from './field-frame';

type Props = FieldLabels &
  FieldState<string | null> & {
    shape: 'round' | 'wide' | 'logo';
    /** For a pale logo, which white would hide. */
    darkGround?: boolean;
  };

/** Uploads as soon as a picture is chosen. A failed upload keeps the choice, for a retry. */
export function PictureField({ label, hint, error, value, onChange, shape, darkGround }: Props): ReactNode {
  const [chosen, setChosen] = useState<PickedFile>();
  const upload = useApiAction('POST /media', { errors: 'inline', onSuccess: ({ url }) => onChange(url) });
  const name = label.toLowerCase();

  async function send(file: PickedFile | undefined): Promise<void> {
    if (!file) return;
    setChosen(file);
    await upload.run({ file, query: { kind: shape === 'logo' ? 'logo' : 'picture' } });
  }

  const choose = (): Promise<void> => pickPictures().then(([file]) => send(file), toastProblem);

  return (
    <FieldFrame label={label} hint={hint} error={upload.error ? `The upload failed. ${upload.error.message}` : error}>
      <Row wrap gap="md">
        <View style={[styles.preview, styles[shape], darkGround && styles.dark]}>
          {value ? (
            <Picture
              url={value}
              width={320}
              alt={`The chosen ${name}`}
              fit={shape === 'logo' ? 'contain' : 'cover'}
              style={shape === 'logo' ? styles.inset : StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name={shape === 'round' ? 'person-outline' : 'image-outline'} size={30} />
          )}
        </View>
        <Row wrap gap="xs" style={styles.buttons}>
          {upload.error?.isPassing && <Button label="Retry upload" onPress={() => send(chosen)} />}
          <Button
            look="secondary"
            label={`${value ? 'Change' : 'Choose'} ${name}`}
            busy={upload.busy}
            onPress={choose}
          />
          {value ? (
            <Button look="quiet" label="Remove" spokenLabel={`Remove ${name}`} onPress={() => onChange(null)} />
          ) : null}
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 90,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.mint,
  },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  round: { width: 90, borderRadius: radius.round },
  wide: { width: 160, borderRadius: radius.tile },
  logo: { width: 160, borderRadius: radius.tile, backgroundColor: colors.card },
  inset: { position: 'absolute', inset: space.md },
  dark: { backgroundColor: colors.teal },
});
