import type {Entry, HistoryEntry} from '@credit-book/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';
import {
  keepQuestion,
  questionsQuery,
  rereadQuestion,
} from '@/services/queries/questions';
import {useCustomers} from './useCustomers';

/** From the saved customers, so it is live, needs no request and is there offline. */
export function useQuestionCount(): number {
  const {data = []} = useCustomers();
  return data.reduce((sum, {openQuestions}) => sum + openQuestions, 0);
}

export function useQuestionQueue(): UseQueryResult<HistoryEntry[]> {
  return useQuery(questionsQuery(useRepository()));
}

/** The server takes the same words again as a retry. A failure may be a lost reply, so the entry is read again either way. */
export function useQuestionSend(
  call: 'askQuestion' | 'answerQuestion',
  entry: Entry,
): (text: string) => Promise<Entry> {
  const queries = useQueryClient();
  const repository = useRepository();
  return async text => {
    try {
      const reply = await repository[call](entry.id, text);
      keepQuestion(queries, repository, reply);
      return reply;
    } finally {
      rereadQuestion(queries, entry);
    }
  };
}
