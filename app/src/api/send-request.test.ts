import { expect, test } from 'vitest';
import { NetworkError, sendHttpRequest } from './send-request';

function downloadBytes({ byteLength, contentLength }) {
  const headers = { 'content-length': String(contentLength) };
  const fetch = async () => new Response(new Uint8Array(byteLength), { headers });
  return sendHttpRequest({ apiUrl: '', fetch }, { method: 'GET', path: '/photo' }, (response) =>
    response.arrayBuffer(),
  );
}

test('a download of the declared length succeeds', async () => {
  const body = await downloadBytes({ byteLength: 100, contentLength: 100 });
  expect(body.byteLength).toBe(100);
});

test('a truncated download is a network error', async () => {
  await expect(downloadBytes({ byteLength: 60, contentLength: 100 })).rejects.toThrow(NetworkError);
});
