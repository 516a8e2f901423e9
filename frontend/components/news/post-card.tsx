import type { NewsPost } from '@event-companion/contract';
import { dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ItemControls } from '@/components/console/item-controls';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Picture } from '@/components/ui/picture';
import { Heading, Text } from '@/components/ui/text';
import { useDeletePost } from '@/hooks/use-news';
import { colors, layout, radius, space } from '@/styles/tokens';
import { deviceZone } from '@/utils/format';

const LONG_BODY = 900;
const FOLDED_LINES = 6;

function PostControls({ post: { id, eventId, title } }: { post: NewsPost }): ReactNode {
  const remove = useDeletePost(eventId);
  return (
    <ItemControls
      noun="post"
      name={title}
      editPath={`/console/news/${id}`}
      loss="The post and its picture go for good."
      deleting={remove.busy}
      onDelete={() => remove.run({ params: { id } })}
    />
  );
}

export function PostCard({ post, editing }: { post: NewsPost; editing?: boolean }): ReactNode {
  const { title, body, imageUrl, publishedAt } = post;
  const width = Math.min(useWindowDimensions().width, layout.columns.feed);
  const [unfolded, setUnfolded] = useState(false);
  const folded = body.length > LONG_BODY && !unfolded;
  return (
    <Card outlined style={styles.card}>
      {imageUrl ? <Picture url={imageUrl} width={width} alt="" style={styles.picture} /> : null}
      <Heading>{title}</Heading>
      <Fact icon="calendar-outline">{dayLabel(localDay(publishedAt, deviceZone(publishedAt)), 'long')}</Fact>
      <Text selectable numberOfLines={folded ? FOLDED_LINES : undefined}>
        {body}
      </Text>
      {folded && (
        <Button
          look="quiet"
          label="Read more"
          spokenLabel={`Read more of ${title}`}
          onPress={() => setUnfolded(true)}
        />
      )}
      {editing && <PostControls post={post} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card },
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.tile, backgroundColor: colors.mint },
});
