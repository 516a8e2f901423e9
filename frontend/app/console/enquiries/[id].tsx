import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnquiryDetail } from '@/components/enquiries/enquiry-detail';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEnquiry } from '@/hooks/use-enquiries';

export default function EnquiryRoute(): ReactNode {
  const enquiry = useEnquiry(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Enquiry" query={enquiry}>
        {(data) => <EnquiryDetail enquiry={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
