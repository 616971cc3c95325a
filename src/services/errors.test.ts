import { AxiosError, type AxiosResponse } from 'axios';

import { AppError, classifyError } from './errors';

function buildReplyError(data: unknown) {
  return new AxiosError('failed', 'ERR_BAD_REQUEST', undefined, null, { data } as AxiosResponse);
}

test.each([
  ['invalid_code', 'an API error', buildReplyError({ code: 'invalid_code', message: '' })],
  ['server_unavailable', "a proxy's page", buildReplyError('<html>Bad gateway</html>')],
  ['offline', 'a network error', new AxiosError('Network Error', 'ERR_NETWORK')],
  ['storage_failed', "the app's own error", new AppError('storage_failed', 'disk is full')],
  ['unknown', 'any other error', new TypeError('not a function')],
])('returns %s for %s', (expectedCode, _description, error) => {
  expect(classifyError(error)).toBe(expectedCode);
});
