import getRetryDelay from '../../src/utilities/getRetryDelay';

it('doubles the retry delay with each failure, up to 30 seconds', () => {
  expect([1, 2, 3, 4, 5, 99].map(getRetryDelay)).toEqual([
    2000, 4000, 8000, 16000, 30000, 30000,
  ]);
});
