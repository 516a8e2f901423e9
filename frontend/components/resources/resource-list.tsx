import type { Resource } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '@/components/console/add-button';
import { ItemControls } from '@/components/console/item-controls';
import { Screen } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useDeleteResource, useOpenResource, useResources } from '@/hooks/use-resources';
import { space } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';

function fileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** Where a link leads, or what a file will cost to download. */
function describe({ kind, url, fileName, sizeBytes }: Resource): string {
  if (kind === 'link') return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1] ?? url;
  return `${/\.(\w{1,5})$/.exec(fileName ?? '')?.[1]?.toUpperCase() ?? 'File'} · ${fileSize(sizeBytes ?? 0)}`;
}

function ResourceRow({ resource, editing }: { resource: Resource; editing?: boolean }): ReactNode {
  const { id, eventId, kind, title } = resource;
  const open = useOpenResource();
  const remove = useDeleteResource(eventId);
  return (
    <MenuGroup>
      <MenuRow
        icon={kind === 'link' ? 'link-outline' : 'document-text-outline'}
        title={title}
        subtitle={describe(resource)}
        busy={open.busy}
        onPress={() => open.run(resource)}
      />
      {editing && (
        <View style={styles.controls}>
          <ItemControls
            noun="resource"
            name={title}
            editPath={`/console/resources/${id}`}
            loss={kind === 'link' ? 'Attendees no longer see the link.' : 'The file goes for good.'}
            deleting={remove.busy}
            onDelete={() => remove.run({ params: { id } })}
          />
        </View>
      )}
    </MenuGroup>
  );
}

/** An event's files and links. With `editing`, they can be added, changed and deleted. */
export function ResourceList({ eventId, editing }: { eventId: string; editing?: boolean }): ReactNode {
  const query = useResources(eventId);
  const add = (): void => goTo(`${links.eventConsole(eventId)}/resources/new`);
  return (
    <Screen title="Resources" scroll={false} actions={editing && <AddButton label="New resource" onPress={add} />}>
      <List
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={(resource) => <ResourceRow resource={resource} editing={editing} />}
        empty={{
          icon: 'document-text-outline',
          title: 'No resources yet',
          message: editing
            ? 'Share slides, handouts and links.'
            : 'Slides, handouts and links from the organizers appear here.',
          action: editing ? { label: 'Add the first resource', onPress: add } : undefined,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.lg, paddingVertical: space.md } });
