import type { ColumnMapping, TableLayout } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { SelectField } from '@/components/form/select-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';

const NONE = 'none';

interface Props {
  layout: TableLayout;
  /** What the person has chosen so far, which may be ahead of `layout`. */
  chosen: ColumnMapping | undefined;
  onChange: (mapping: ColumnMapping) => void;
}

/** Which column each field is read from. It opens by itself when a required field has none. */
export function ColumnChoices({ layout: { columns, fields, headerRow, sheet }, chosen, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(fields.some(({ required, column }) => required && column === null));
  const mapping = chosen ?? Object.fromEntries(fields.map(({ key, column }) => [key, column]));
  const options = [
    { value: NONE, label: 'Not in the file' },
    ...columns.map(({ name }, index) => ({ value: String(index), label: name })),
  ];
  const unread = columns.filter(({ example }, index) => example && !fields.some(({ column }) => column === index));

  return (
    <Card>
      <Row>
        <Column gap="none" grow>
          <Heading>Columns</Heading>
          <Text variant="secondary">
            {sheet ? `Only the sheet "${sheet}" is read. ` : ''}
            {headerRow === null ? 'The file has no header.' : `The header is row ${headerRow}.`}
          </Text>
        </Column>
        {!open && <Button look="secondary" label="Change" spokenLabel="Change columns" onPress={() => setOpen(true)} />}
      </Row>
      {fields.map(({ key, label, required, column }) => {
        const source = column === null ? undefined : columns[column];
        if (!open)
          return (
            source && (
              <Text key={key} numberOfLines={2}>
                <Text variant="control">{label}</Text> from {source.name}
                {source.example ? <Text variant="secondary"> · {source.example}</Text> : null}
              </Text>
            )
          );
        return (
          <SelectField
            key={key}
            label={label}
            hint={source?.example ? `For example: ${source.example}` : undefined}
            error={required && column === null ? 'Choose the column that holds this.' : undefined}
            options={options}
            value={String(mapping[key] ?? NONE)}
            onChange={(value) => onChange({ ...mapping, [key]: value === NONE ? null : Number(value) })}
          />
        );
      })}
      {unread.length > 0 && <Text variant="secondary">Not read: {unread.map(({ name }) => name).join(', ')}</Text>}
    </Card>
  );
}
