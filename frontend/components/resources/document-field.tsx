import { MAX_UPLOAD_BYTES } from '@event-companion/contract/shared/media';
import { type ReactNode, useState } from 'react';
import { FieldFrame } from '@/components/form/field-frame';
import { Button } from '@/components/ui/button';
import { Fact } from '@/components/ui/fact';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/stats';
import { useApiAction } from '@/hooks/use-api';
import type { FieldState } from '@/hooks/use-form';
import type { PickedFile } from '@/services/api';
import { pickFile } from '@/services/pick-file';
import { toastProblem } from '@/stores/toast';

export interface UploadedDocument {
  url: string;
  name: string;
}

/** Uploads as soon as a file is chosen. A failed upload keeps the choice, for a retry. */
export function DocumentField({ value, onChange, error }: FieldState<UploadedDocument | null>): ReactNode {
  const [chosen, setChosen] = useState<PickedFile>();
  const [progress, setProgress] = useState(0);
  const upload = useApiAction('POST /media', { errors: 'inline' });

  async function send(file: PickedFile | undefined): Promise<void> {
    if (!file) return;
    setChosen(file);
    setProgress(0);
    const stored = await upload.run({ file, query: { kind: 'document' }, onProgress: setProgress });
    if (stored) onChange({ url: stored.url, name: file.name });
  }

  return (
    <FieldFrame
      label="File"
      hint={`Any kind, up to ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`}
      error={upload.error ? `The upload failed. ${upload.error.message}` : error}
    >
      {value && <Fact icon="document-text-outline">{value.name}</Fact>}
      {upload.busy && <ProgressBar label="Uploading" fraction={progress} />}
      <Row wrap>
        {upload.error?.isPassing && <Button label="Retry upload" onPress={() => send(chosen)} />}
        <Button
          look="secondary"
          label={value ? 'Change file' : 'Choose file'}
          busy={upload.busy}
          onPress={() => pickFile().then(send, toastProblem)}
        />
      </Row>
    </FieldFrame>
  );
}
