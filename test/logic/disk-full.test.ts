import { isDiskFull } from '@/services/disk-full';

test.each([
  ['Android', new Error('java.io.IOException: write failed: ENOSPC (No space left on device)')],
  ["Android's file channel", new Error('java.io.IOException: No space left on device')],
  ['iOS', new Error('You can’t save the file “1.json” because the volume “Data” is out of space.')],
  ['iOS, with no file name', new Error('The file couldn’t be saved because there isn’t enough space.')],
  ['a browser', new DOMException('', 'QuotaExceededError')],
])('a full disk is known from %s, also as the cause of another error', (_, error) => {
  expect(isDiskFull(error)).toBe(true);
  expect(isDiskFull(new Error('Not saved', { cause: error }))).toBe(true);
});

test.each([new Error('ENOENT'), new Error('Unsupported color space', { cause: 'EACCES' }), undefined])(
  '%s is no full disk',
  (error) => expect(isDiskFull(error)).toBe(false),
);
