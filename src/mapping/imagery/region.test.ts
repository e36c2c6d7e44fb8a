import { ageNote } from './region';

test('a region says when it is over 30 days old', () => {
  const region = { createdAt: '2026-03-01T08:00:00Z' };
  expect(ageNote(region, Date.parse('2026-03-31T07:59:00Z'))).toBeNull();
  expect(ageNote(region, Date.parse('2026-03-31T08:01:00Z'))).toContain('Over 30 days old');
});
