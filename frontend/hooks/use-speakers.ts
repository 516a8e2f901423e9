import type { Body, Question, Speaker, SpeakerSummary } from '@event-companion/contract';
import { api } from '@/services/api';
import { updateReply } from '@/services/query-client';
import {
  type Action,
  type ApiAction,
  type Loadable,
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
} from './use-api';
import { useTopic } from './use-live';
import { programmePaths } from './use-session-editing';

export function useSpeakers(eventId: string): Loadable<SpeakerSummary[]> {
  const query = useApiQuery('GET /events/:id/speakers', { params: { id: eventId } }, { saved: 'cache' });
  useTopic(`event:${eventId}`);
  return { ...query, data: query.data?.items };
}

export function useSpeaker(id: string): Loadable<Speaker> {
  return useApiQuery('GET /speakers/:id', { params: { id } }, { saved: 'cache' });
}

/** Creates a speaker, or changes the one with this id. */
export function useSaveSpeaker(eventId: string, id: string | undefined): Action<Body<'PATCH /speakers/:id'>, Speaker> {
  const save = (body: Body<'PATCH /speakers/:id'>): Promise<Speaker> =>
    id
      ? api('PATCH /speakers/:id', { params: { id }, body })
      : api('POST /events/:id/speakers', { params: { id: eventId }, body: { name: '', ...body } });
  return useAction(save, {
    errors: 'inline',
    refresh: programmePaths(eventId),
    onSuccess: (speaker) => updateReply('GET /speakers/:id', { params: { id: speaker.id } }, () => speaker),
  });
}

export function useDeleteSpeaker(eventId: string): ApiAction<'DELETE /speakers/:id'> {
  return useApiAction('DELETE /speakers/:id', { refresh: programmePaths(eventId) });
}

export function useQuestions(eventId: string, of: 'sessions' | 'speakers', id: string): Loadable<Question[]> {
  useTopic(`event:${eventId}`);
  return useApiList(`GET /${of}/:id/questions`, { params: { id } }, { staleTime: 0 });
}

const questionLists = (sessionId: string): string[] => [`/sessions/${sessionId}/questions`, '/speakers/*'];

export function useAskQuestion(sessionId: string): ApiAction<'POST /sessions/:id/questions'> {
  return useApiAction('POST /sessions/:id/questions', { errors: 'inline', refresh: questionLists(sessionId) });
}

export function useAnswerQuestion(sessionId: string): ApiAction<'PUT /questions/:id/answer'> {
  return useApiAction('PUT /questions/:id/answer', { errors: 'inline', refresh: questionLists(sessionId) });
}

export function useHideQuestion(sessionId: string): ApiAction<'PATCH /questions/:id'> {
  return useApiAction('PATCH /questions/:id', { refresh: questionLists(sessionId) });
}
