import type { ImportChange, ImportResult } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { counted, formatCount } from '@/utils/format';

const FIRST_SHOWN = 8;
const SHOWN_PER_TAP = 100;

const CHANGE_BADGES: Record<ImportChange['kind'], BadgeProps> = {
  added: { label: 'New', tone: 'positive' },
  updated: { label: 'Changed', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'alert' },
};

interface Finding {
  badge: BadgeProps;
  title?: string;
  detail: string;
}

function Findings({ title, findings, total }: { title: string; findings: Finding[]; total: number }): ReactNode {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (findings.length === 0) return null;
  return (
    <Card>
      <Heading>{title}</Heading>
      {findings.slice(0, shown).map((finding, index) => (
        <Row key={index}>
          <Badge {...finding.badge} />
          <Column gap="none" grow>
            {finding.title ? <Text variant="strong">{finding.title}</Text> : null}
            {finding.detail ? <Text variant="secondary">{finding.detail}</Text> : null}
          </Column>
        </Row>
      ))}
      {findings.length > shown ? (
        <Button
          look="quiet"
          label="Show more"
          spokenLabel={`Show more of ${title}`}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      ) : (
        total > findings.length && <Text variant="secondary">And {formatCount(total - findings.length)} more.</Text>
      )}
    </Card>
  );
}

export function ImportProblems({ result: { problems } }: { result: ImportResult }): ReactNode {
  return (
    <Findings
      title={counted(problems.length, 'problem')}
      total={problems.length}
      findings={problems.map(({ row, message }) => ({
        badge: { label: `Row ${row}`, tone: 'alert' },
        detail: message,
      }))}
    />
  );
}

export function ImportChanges({ result }: { result: ImportResult }): ReactNode {
  const total = result.added + result.updated + result.cancelled;
  return (
    <Findings
      title={counted(total, 'change')}
      total={total}
      findings={result.changes.map(({ kind, title, detail }) => ({ badge: CHANGE_BADGES[kind], title, detail }))}
    />
  );
}
