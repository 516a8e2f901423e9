import type { Brochure } from '@event-companion/contract';
import { MAX_BROCHURES } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-field';
import { Button, IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { useApiAction } from '@/hooks/use-api';
import type { NestedState } from '@/hooks/use-form';
import type { PickedFile } from '@/services/api';
import { pickFile } from '@/services/pick-file';
import { toastProblem } from '@/stores/toast';
import { colors } from '@/styles/tokens';

interface RowsProps {
  /** What one row is called, as "Link". */
  noun: string;
  kind: 'text' | 'link' | 'email';
  texts: string[];
  errorAt: (index: number) => string | undefined;
  onEdit: (index: number, text: string) => void;
  onRemove: (index: number) => void;
}

function Rows({ noun, kind, texts, errorAt, onEdit, onRemove }: RowsProps): ReactNode {
  return texts.map((text, index) => (
    <Row key={index} gap="xs" style={styles.row}>
      <Column grow>
        <TextField
          label={`${noun} ${index + 1}`}
          kind={kind}
          value={text}
          onChange={(next) => onEdit(index, next)}
          error={errorAt(index)}
        />
      </Column>
      <IconButton
        icon="trash-outline"
        color={colors.teal}
        label={`Remove ${noun.toLowerCase()} ${index + 1}`}
        onPress={() => onRemove(index)}
        style={styles.remove}
      />
    </Row>
  ));
}

type TextsProps = NestedState<string[]> & Pick<RowsProps, 'noun' | 'kind'> & { most?: number };

export function TextsField({ value, onChange, error, most = Infinity, ...rows }: TextsProps): ReactNode {
  return (
    <Column gap="sm">
      <Rows
        {...rows}
        texts={value}
        onEdit={(index, text) => onChange(value.map((old, at) => (at === index ? text : old)))}
        onRemove={(index) => onChange(value.filter((_, at) => at !== index))}
      />
      <FieldError error={error} />
      {value.length < most && (
        <Button
          look="soft"
          icon="add"
          label={`Add a ${rows.noun.toLowerCase()}`}
          onPress={() => onChange([...value, ''])}
        />
      )}
    </Column>
  );
}

/** Uploads a file as soon as it is chosen. A failed upload keeps the choice, for a retry. */
export function BrochuresField({ value, onChange, error, errorAt }: NestedState<Brochure[]>): ReactNode {
  const [chosen, setChosen] = useState<PickedFile>();
  const upload = useApiAction('POST /media', {
    errors: 'inline',
    onSuccess: ({ url }, { file }) => onChange([...value, { title: file?.name.replace(/\.\w+$/, '') ?? '', url }]),
  });

  async function send(file: PickedFile | undefined): Promise<void> {
    if (!file) return;
    setChosen(file);
    await upload.run({ file, query: { kind: 'document' } });
  }

  return (
    <Column gap="sm">
      <Rows
        noun="Brochure"
        kind="text"
        errorAt={errorAt}
        texts={value.map((brochure) => brochure.title)}
        onEdit={(index, title) => onChange(value.map((old, at) => (at === index ? { ...old, title } : old)))}
        onRemove={(index) => onChange(value.filter((_, at) => at !== index))}
      />
      <FieldError error={upload.error ? `The upload failed. ${upload.error.message}` : error} />
      {upload.error && <Button label="Retry upload" onPress={() => send(chosen)} />}
      {value.length < MAX_BROCHURES && (
        <Button
          look="soft"
          icon="attach"
          label="Add a brochure"
          busy={upload.busy}
          onPress={() => pickFile().then(send, toastProblem)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, remove: { marginTop: 26 } });
