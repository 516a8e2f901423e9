import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnquiryList } from '@/components/enquiries/enquiry-list';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function EnquiriesRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Enquiries" query={event}>
        {(data) => <EnquiryList event={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
