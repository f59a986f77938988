import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { BoundedQueue } from './boundedQueue.js';

it('runs one task at a time, in order of arrival', async () => {
  const queue = new BoundedQueue(1, 2);
  const events: string[] = [];
  const runTask = (name: string) =>
    queue.runTask(async () => {
      events.push(`start ${name}`);
      await setImmediate();
      events.push(`end ${name}`);
    });

  await Promise.all(['a', 'b', 'c'].map(runTask));

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
});

it('refuses a task past maxQueueLength', async () => {
  const queue = new BoundedQueue(1, 1);

  const results = await Promise.allSettled([1, 2, 3].map(() => queue.runTask(setImmediate)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
});

it('frees the slot of a task that fails', async () => {
  const queue = new BoundedQueue(1, 0);
  await expect(queue.runTask(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await queue.runTask(async () => 'done')).toBe('done');
});
