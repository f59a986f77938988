/** Values for a test network's `handleRequest`. */
import { AxiosError } from 'axios';

export function passRequest(request, sendRequest) {
  return sendRequest(request);
}

/** Answers the requests to `url` with `status`, as a proxy would, without reaching the server. */
export function answerWithStatus(url, status) {
  return (request, sendRequest) =>
    request.url.startsWith(url)
      ? Promise.reject(
          new AxiosError(`status ${status}`, undefined, request, {}, { status, data: '' }),
        )
      : sendRequest(request);
}

/** Lets the server handle the requests to `url`, and loses its replies. */
export function dropReplies(url) {
  return async (request, sendRequest) => {
    const response = await sendRequest(request);
    if (request.url === url) throw new AxiosError('timeout', AxiosError.ETIMEDOUT, request);
    return response;
  };
}
