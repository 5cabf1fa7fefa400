import {renderHook, waitFor} from '@testing-library/react-native';
import useTrailingValue from '../../src/hooks/useTrailingValue';

it('returns the previous value in the render that changes it', () => {
  const {result, rerender} = renderHook(useTrailingValue, {initialProps: 'E'});

  rerender('Ed');

  expect(result.current).toBe('E');
});

it('settles on the last of several changes', async () => {
  const {result, rerender} = renderHook(useTrailingValue, {initialProps: 'E'});

  rerender('Ed');
  rerender('Edda');

  await waitFor(() => expect(result.current).toBe('Edda'));
});
