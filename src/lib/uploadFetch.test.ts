import { uploadFetch } from './uploadFetch';

test('a slow upload goes on for as long as bytes move, and a stalled one times out', async () => {
  jest.useFakeTimers();
  const request = { upload: {}, open() {}, send() {}, abort: jest.fn(() => request.onabort()) };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  const upload = uploadFetch({ onProgress() {}, signal: new AbortController().signal })('/file');

  for (let loaded = 1; loaded <= 20; loaded++) {
    jest.advanceTimersByTime(50_000);
    request.upload.onprogress({ loaded });
  }
  expect(request.abort).not.toHaveBeenCalled();
  jest.advanceTimersByTime(60_000);
  await expect(upload).rejects.toThrow('timeout');
});
