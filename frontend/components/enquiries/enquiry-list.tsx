import type { Enquiry, Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { TIER_NAMES } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useEnquiries } from '@/hooks/use-enquiries';
import { dotted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { EnquiryStatus, STATUSES } from './enquiry-status';

const FILTERS = [{ value: 'all', label: 'All' } as const, ...STATUSES];

function EnquiryRow({ enquiry, event }: { enquiry: Enquiry; event: Event }): ReactNode {
  const facts = [enquiry.contactName, enquiry.tier && TIER_NAMES[enquiry.tier], dayAndTime(enquiry.createdAt, event)];
  return (
    <Card label={`${enquiry.company}, ${enquiry.status}`} onPress={() => goTo(links.enquiry(enquiry.id))}>
      <Row wrap>
        <Text variant="heading" style={styles.company}>
          {enquiry.company}
        </Text>
        <EnquiryStatus enquiry={enquiry} />
      </Row>
      <Text variant="secondary">{dotted(...facts)}</Text>
      {enquiry.message ? <Text numberOfLines={2}>{enquiry.message}</Text> : null}
    </Card>
  );
}

export function EnquiryList({ event }: { event: Event }): ReactNode {
  const [filter, setFilter] = useState<Enquiry['status'] | 'all'>('all');
  const enquiries = useEnquiries(event.id, filter === 'all' ? undefined : filter);
  return (
    <Screen
      title="Enquiries"
      scroll={false}
      pinned={<Chips label="Status" options={FILTERS} value={filter} onChange={setFilter} />}
    >
      <List
        query={enquiries}
        items={enquiries.data}
        keyExtractor={(enquiry) => enquiry.id}
        renderItem={(enquiry) => <EnquiryRow enquiry={enquiry} event={event} />}
        empty={{
          icon: 'mail-outline',
          title: filter === 'all' ? 'No enquiries yet' : `No ${filter} enquiries`,
          message: 'Companies write from Become a sponsor, and you are notified.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ company: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });
