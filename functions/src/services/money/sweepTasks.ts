import type { SweepTask } from '@/functions/src/services/sweepTask';

export const moneySweepTasks: SweepTask[] = [];
