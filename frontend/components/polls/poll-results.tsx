import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/states';
import { Heading } from '@/components/ui/text';
import { usePollResults } from '@/hooks/use-polls';
import { counted } from '@/utils/format';
import { TallyCard } from './tally-card';

export function PollResults({ id }: { id: string }): ReactNode {
  const query = usePollResults(id);
  return (
    <Loaded query={query}>
      {({ responseCount, questions }) => (
        <Column>
          <Row>
            <Heading style={styles.title}>Results · {counted(responseCount, 'response')}</Heading>
            <IconButton icon="refresh" label="Refresh the results" onPress={query.refetch} />
          </Row>
          {questions.map((question) => (
            <TallyCard key={question.questionId} title={question.text} tally={question} />
          ))}
        </Column>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
