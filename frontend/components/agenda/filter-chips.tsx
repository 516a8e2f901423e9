import { dayLabel } from '@event-companion/contract/shared/local-time';
import { fold, hasWords, searchWords } from '@event-companion/contract/shared/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/form/search-field';
import { ChipRow } from '@/components/ui/chip-row';
import { Chip } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Agenda } from '@/hooks/use-agenda';
import { layout, radius, space } from '@/styles/tokens';
import type { Track } from '@/utils/programme-index';

/** More than these are chosen from a list that can be searched. */
const MOST_CHIPS = 8;

interface PickerProps {
  tracks: Track[];
  value: string | undefined;
  onPick: (track: Track) => void;
  onClose: () => void;
}

function TrackPicker({ tracks, value, onPick, onClose }: PickerProps): ReactNode {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const shown = tracks.filter(({ name }) => hasWords(fold(name), words));
  return (
    <Sheet title="Tracks" onClose={onClose}>
      <SearchField label="Search tracks" value={search} onChange={setSearch} />
      {shown.length === 0 && <Text variant="secondary">No track matches. Try part of the name.</Text>}
      <Column gap="none" role="radiogroup" aria-label="Track">
        {shown.map((track) => (
          <Touchable
            key={track.name}
            role="radio"
            aria-checked={track.name === value}
            label={track.name}
            onPress={() => onPick(track)}
            style={styles.track}
          >
            <View style={[styles.dot, { backgroundColor: track.color }]} />
            <Text variant={track.name === value ? 'control' : 'body'} style={styles.name}>
              {track.name}
            </Text>
            {track.name === value && <Icon name="checkmark" />}
            <Text variant="secondary">
              {track.days.length > 1 ? `${track.days.length} days` : dayLabel(track.days[0]!, 'short')}
            </Text>
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

/** All, Mine and the tracks of the day that is shown. Mine and a track combine. */
export function FilterChips({ agenda }: { agenda: Agenda }): ReactNode {
  const { programme, filter, narrow, mineCount, searching } = agenda;
  const { day, mine, track } = filter;
  const [picking, setPicking] = useState(false);
  const offered = programme.tracks.filter(({ name, days }) => name === track || searching || days.includes(day));
  const many = offered.length > MOST_CHIPS;

  function pick({ name, days }: Track): void {
    setPicking(false);
    narrow({ track: name, day: days.includes(day) ? day : days[0] });
  }

  return (
    <>
      <ChipRow bleeds style={styles.chips}>
        <Chip label="All" selected={!mine && !track} onPress={() => narrow({ mine: false, track: undefined })} />
        <Chip
          label={mineCount > 0 ? `Mine · ${mineCount}` : 'Mine'}
          icon={mine ? 'bookmark' : 'bookmark-outline'}
          selected={mine}
          onPress={() => narrow({ mine: !mine })}
        />
        {many ? (
          <Chip
            label={track ?? `${programme.tracks.length} tracks`}
            icon="chevron-down"
            selected={track !== undefined}
            onPress={() => setPicking(true)}
          />
        ) : (
          offered.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              selected={name === track}
              onPress={() => narrow({ track: name === track ? undefined : name })}
            />
          ))
        )}
      </ChipRow>
      {picking && (
        <TrackPicker tracks={programme.tracks} value={track} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: space.sm },
  track: { minHeight: layout.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  name: { flex: 1 },
});
