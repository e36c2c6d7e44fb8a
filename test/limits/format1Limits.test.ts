import { jobInSmallHeap, TIME_CAP_MS } from './smallHeap';

const runJob = jobInSmallHeap('format1Job.ts');

test(
  'in a 512 MB heap, 482,000 points that format 1 took in open, and logging goes on',
  async () => expect(await runJob(482_000)).toEqual({ points: 482_001, damage: null }),
  TIME_CAP_MS,
);
