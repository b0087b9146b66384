import {
  entryReply,
  pageQuery,
  questionRequest,
  questionsReply,
} from '@credit-book/core';
import {idParams as params, type Api} from '../http/api';
import type {Runtime} from '../runtime';
import {answerQuestion, askQuestion, listQuestions} from './questions';

export function questionRoutes(api: Api, runtime: Runtime): void {
  const schema = {params, body: questionRequest, response: {200: entryReply}};

  api.post(
    '/entries/:id/question',
    {
      config: {action: 'question.ask'},
      schema: {summary: 'Question an entry, as its customer', ...schema},
    },
    ({caller, params: {id}, body}) =>
      askQuestion(runtime, caller, id, body.text),
  );

  api.post(
    '/entries/:id/answer',
    {
      config: {action: 'question.answer'},
      schema: {summary: 'Answer an entry’s open question', ...schema},
    },
    ({caller, params: {id}, body}) =>
      answerQuestion(runtime, caller, id, body.text),
  );

  api.get(
    '/questions',
    {
      config: {action: 'question.list'},
      schema: {
        summary:
          'The store’s entries with an open question, longest waiting first',
        querystring: pageQuery,
        response: {200: questionsReply},
      },
    },
    ({caller, query}) => listQuestions(runtime, caller, query),
  );
}
