import { joinDetails } from './join-details';

test('omits empty parts', () => {
  expect(joinDetails('A7 412', null, '', false, 'Business')).toBe('A7 412 · Business');
});
