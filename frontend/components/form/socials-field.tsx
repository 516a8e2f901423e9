import type { User } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { FieldState, NestedState } from '@/hooks/use-form';
import { FieldFrame } from './field-frame';
import { TextField } from './text-field';

const MAX_LINKS = 5;

type Socials = User['socials'];

export function SocialsField({ value, onChange, error, errorAt }: NestedState<Socials>): ReactNode {
  function field(index: number, name: 'network' | 'url'): FieldState<string> {
    return {
      value: value[index]?.[name] ?? '',
      onChange: (text) => onChange(value.map((link, at) => (at === index ? { ...link, [name]: text } : link))),
      error: errorAt(index, name),
    };
  }
  return (
    <FieldFrame label="Social links" hint={`Up to ${MAX_LINKS}.`} error={error}>
      {value.map((_, index) => (
        <Card key={index}>
          <TextField label={`Network ${index + 1}`} kind="name" placeholder="LinkedIn" {...field(index, 'network')} />
          <TextField label={`Link ${index + 1}`} kind="link" placeholder="https://" {...field(index, 'url')} />
          <Button
            look="quiet"
            icon="trash-outline"
            label={`Remove link ${index + 1}`}
            onPress={() => onChange(value.filter((_link, at) => at !== index))}
          />
        </Card>
      ))}
      {value.length < MAX_LINKS && (
        <Button
          look="soft"
          icon="add"
          label="Add a link"
          onPress={() => onChange([...value, { network: '', url: '' }])}
        />
      )}
    </FieldFrame>
  );
}
