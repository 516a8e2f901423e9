import type { ImportResult } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Empty } from '@/components/ui/states';
import { ProgressBar, StatTiles } from '@/components/ui/stats';
import { Text } from '@/components/ui/text';
import { type ImportCall, type ImportFlow, type ImportSource, useImport } from '@/hooks/use-import';
import { counted } from '@/utils/format';
import { goBack } from '@/utils/navigate';
import { ColumnChoices } from './column-choices';
import { ImportChanges, ImportProblems } from './import-findings';

interface Props<Result, Answers> extends ImportSource<Result, Answers> {
  title: string;
  /** What kind of file to choose and what it should hold. */
  help: string;
  /** The importer's own questions and notes, shown from when a file is chosen until it is applied. */
  questions?: (flow: ImportFlow<Result, Answers>) => ReactNode;
}

const changeCount = ({ added, updated, cancelled }: ImportResult): number => added + updated + cancelled;

function Counts({ result }: { result: ImportResult }): ReactNode {
  const stats = [
    { label: 'New', value: result.added },
    { label: 'Changed', value: result.updated },
    { label: 'Unchanged', value: result.unchanged },
    ...(result.cancelled > 0 ? [{ label: 'Cancelled', value: result.cancelled }] : []),
    { label: 'Problems', value: result.problems.length },
  ];
  return <StatTiles stats={stats} />;
}

function NextStep<Answers>({ flow }: { flow: ImportFlow<ImportResult, Answers> }): ReactNode {
  const { file, preview, ready, applied, busy, fractionSent } = flow;
  if (!file) return <Button large icon="document-attach-outline" label="Choose a file" onPress={flow.pick} />;
  if (applied) return <Button large label="Done" onPress={goBack} />;
  if (busy) {
    const label = fractionSent < 1 ? 'Sending the file' : ready ? 'Importing' : 'Checking the rows';
    return (
      <>
        <ProgressBar label={label} fraction={fractionSent} />
        <Text variant="secondary" centered>
          {label}…
        </Text>
      </>
    );
  }
  if (!preview || !ready) return <Button large look="secondary" label="Try again" onPress={() => flow.answer({})} />;
  const count = changeCount(preview);
  const label = count === 0 ? 'Nothing to import' : `Apply ${counted(count, 'change')}`;
  return <Button large label={label} disabled={count === 0} onPress={flow.apply} />;
}

/** Every import's screen: choose a file, check how it was read and what would change, then apply it. */
export function ImportScreen<Result extends ImportResult, Answers extends object = object>({
  title,
  help,
  questions,
  ...source
}: Props<Result, Answers>): ReactNode {
  const flow = useImport(source);
  const { file, preview, applied, answers } = flow;
  const result = applied ?? preview;
  const footer = (
    <>
      <ErrorBanner error={flow.error} />
      <NextStep flow={flow} />
    </>
  );

  return (
    <Screen title={title} column="form" footer={footer}>
      {file ? (
        <Card outlined>
          <Row>
            <Icon name="document-text-outline" size={24} />
            <Column gap="none" grow>
              <Text variant="strong" numberOfLines={2}>
                {file.name}
              </Text>
              {!applied && <Text variant="secondary">Nothing is saved until you apply it.</Text>}
            </Column>
            <Button look="secondary" label="Other file" disabled={flow.busy} onPress={flow.pick} />
          </Row>
        </Card>
      ) : (
        <Empty icon="cloud-upload-outline" title="You see a preview first" message={help} />
      )}
      {applied && (
        <Banner
          tone="positive"
          icon="checkmark-circle"
          title="Imported"
          message={applied.problems.length > 0 ? 'Fix the problems below and import the file again.' : undefined}
        />
      )}
      {result && <Counts result={result} />}
      {file && !applied && questions?.(flow)}
      {preview?.layout && !applied && (
        <ColumnChoices
          key={file?.uri}
          layout={preview.layout}
          chosen={answers.mapping}
          onChange={(mapping) => flow.answer({ mapping } as ImportCall<Answers>['body'])}
        />
      )}
      {result && <ImportProblems result={result} />}
      {result && <ImportChanges result={result} />}
    </Screen>
  );
}
