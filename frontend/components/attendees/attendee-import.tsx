import type { ReactNode } from 'react';
import { ImportScreen } from '@/components/imports/import-screen';
import { Banner } from '@/components/ui/banner';
import { attendeePaths } from '@/hooks/use-attendees';
import { api } from '@/services/api';
import { counted } from '@/utils/format';

export function AttendeeImportScreen({ eventId }: { eventId: string }): ReactNode {
  return (
    <ImportScreen
      title="Import attendees"
      help="Choose a CSV or Excel file with a row for each person. Only the e-mail address is required; name, company, job title, phone and type are read too. Importing it again adds nobody twice."
      send={(call) => api('POST /events/:id/registrations/import', { params: { id: eventId }, ...call })}
      refresh={attendeePaths(eventId)}
      questions={({ preview }) =>
        preview?.added ? (
          <Banner
            tone="tag"
            icon="people-outline"
            title={`${counted(preview.added, 'person', 'people')} will be registered`}
            message="No e-mail is sent. Each finds their credential on signing in with the address in the file."
          />
        ) : null
      }
    />
  );
}
