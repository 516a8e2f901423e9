import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { colors, radius } from '@/styles/tokens';
import { dotted } from '@/utils/format';

export function jobLine({ title, company }: { title?: string | null; company?: string | null }): string {
  return dotted(title, company);
}

/** A person's photo over the teal and coral bands, with their name. */
export function ProfileHeader({
  name,
  photoUrl,
  subtitle,
}: {
  name: string;
  photoUrl: string | null;
  subtitle?: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <View style={styles.bands} />
      <View style={styles.ring}>
        <Avatar name={name} photoUrl={photoUrl} size={80} />
      </View>
      <Heading variant="title" centered>
        {name}
      </Heading>
      {subtitle ? (
        <Text variant="secondary" centered>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bands: {
    height: 80,
    borderRadius: radius.panel,
    borderBottomWidth: 24,
    borderBottomColor: colors.coral,
    backgroundColor: colors.teal,
  },
  ring: { alignSelf: 'center', marginTop: -56, borderRadius: radius.round, borderWidth: 3, borderColor: colors.teal },
});
