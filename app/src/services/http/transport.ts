import axios, {type AxiosRequestConfig} from 'axios';
import {noteServerTime} from '../serverClock';
import {ApiError, toApiError} from './ApiError';

export type Send = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

const client = axios.create({timeout: 20_000});

/** Sends requests to one server, and fails with an `ApiError`. */
export function transportTo(server: string): Send {
  return async <Reply>(request: AxiosRequestConfig): Promise<Reply> => {
    const sentAt = Date.now();
    const response = await client
      .request<Reply>({...request, baseURL: server})
      .catch(error => {
        throw toApiError(error);
      });
    // A Wi-Fi portal answers 200 with its own page, which must not pass for a saved entry.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new ApiError('network');
    }
    // A picture may come from a cache, with an old date.
    if (request.responseType !== 'blob')
      noteServerTime(String(response.headers.date), sentAt);
    return response.data;
  };
}
