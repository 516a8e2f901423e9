import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  children,
}: Props): ReactNode {
  const { text, fill, edge } = tones[tone];
  return (
    <Column
      gap="sm"
      role={tone === 'alert' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: edge }]}
    >
      <Row>
        <Icon name={icon} size={20} color={text} />
        <Column gap="none" grow>
          <Text variant="control" color={text}>
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color={text}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** A refusal, where there is one. */
export function ErrorBanner({ error }: { error: Error | null | undefined }): ReactNode {
  return error ? <Banner tone="alert" title={error.message} /> : null;
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.tile, borderWidth: 1, paddingHorizontal: space.md, paddingVertical: 10 },
});
