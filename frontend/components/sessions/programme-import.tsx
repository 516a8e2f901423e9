import type { ProgrammeImport, ProgrammeImportAnswers } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { CheckField } from '@/components/form/check-field';
import { ImportScreen } from '@/components/imports/import-screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import type { ImportFlow } from '@/hooks/use-import';
import { impactLines, programmePaths } from '@/hooks/use-session-editing';
import { api } from '@/services/api';
import { counted } from '@/utils/format';

function Questions({ preview, answers, answer }: ImportFlow<ProgrammeImport, ProgrammeImportAnswers>): ReactNode {
  if (!preview) return null;
  const { dateQuestion, missing, newSpeakers, warnings } = preview;
  const effects = [
    ...(newSpeakers > 0 ? [`${counted(newSpeakers, 'speaker')} will be added.`] : []),
    ...impactLines(preview),
  ];
  return (
    <>
      {dateQuestion && (
        <Card outlined>
          <Heading>Which day is {dateQuestion.example}?</Heading>
          <Text variant="secondary">Every date in the file is read the same way.</Text>
          <Row wrap role="radiogroup" aria-label="Date order">
            {(['day-first', 'month-first'] as const).map((dateOrder) => (
              <Chip
                key={dateOrder}
                role="radio"
                label={dateOrder === 'day-first' ? dateQuestion.dayFirst : dateQuestion.monthFirst}
                selected={answers.dateOrder === dateOrder}
                onPress={() => answer({ dateOrder })}
              />
            ))}
          </Row>
        </Card>
      )}
      {missing > 0 && (
        <Card>
          <CheckField
            role="switch"
            label={`Cancel ${counted(missing, 'session')} that this file lacks`}
            hint="Turn this off if the file holds only part of the programme. Sessions made by hand are never cancelled."
            value={answers.cancelMissing ?? true}
            onChange={(cancelMissing) => answer({ cancelMissing })}
          />
        </Card>
      )}
      {effects.length > 0 && (
        <Banner tone="tag" icon="people-outline" title="When you apply it" message={effects.join('\n')} />
      )}
      {warnings.length > 0 && <Banner title="Worth checking" message={warnings.join('\n\n')} />}
    </>
  );
}

export function ProgrammeImportScreen({ eventId }: { eventId: string }): ReactNode {
  return (
    <ImportScreen<ProgrammeImport, ProgrammeImportAnswers>
      title="Import programme"
      help="Choose a CSV or Excel file with a row for each session, or a frab or pretalx schedule in XML or JSON. A later revision keeps everyone's reservations."
      send={(call) => api('POST /events/:id/sessions/import', { params: { id: eventId }, ...call })}
      refresh={programmePaths(eventId)}
      questions={(flow) => <Questions {...flow} />}
    />
  );
}
