import { fileLimitProblem, projectLimitProblem } from './limits';

test('a file may have 150,000 rows or shapes', () => {
  expect(fileLimitProblem(150_000, 'rows')).toBeNull();
  expect(fileLimitProblem(150_001, 'shapes')).toMatch(/over 150,000 shapes/);
});

test('an import may bring a project to 400,000 records, and one that adds nothing always passes', () => {
  expect(projectLimitProblem(399_000, 1000)).toBeNull();
  expect(projectLimitProblem(399_000, 1001)).toMatch(/400,001 records, and imports stop at 400,000/);
  expect(projectLimitProblem(500_000, 0)).toBeNull();
});
