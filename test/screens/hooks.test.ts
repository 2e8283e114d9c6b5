import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useResult } from '@/hooks/use-result';
import { act, renderHook } from '@testing-library/react-native';

test("earlier work that ends late is released, and does not unseat the present work's result", async () => {
  let endEarlier;
  const release = jest.fn();
  const { result, rerender } = renderHook(({ work }) => useResult(work, release), {
    initialProps: { work: () => new Promise((resolve) => (endEarlier = resolve)) },
  });
  await act(async () => rerender({ work: async () => 'present' }));
  await act(async () => endEarlier('earlier'));
  expect([result.current.value, release.mock.calls]).toEqual(['present', [['earlier']]]);
});

test('a view that measures nothing has no size yet', () => {
  const { result } = renderHook(useMeasuredSize);
  const measure = (width) => act(() => result.current[1]({ nativeEvent: { layout: { width, height: width } } }));
  measure(0);
  expect(result.current[0]).toBeNull();
  measure(320);
  expect(result.current[0]).toEqual({ width: 320, height: 320 });
});
