import noop from 'lodash/noop';

import { createWriteQueue } from '@/lib/storage/write-queue';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

function createQueue(...tasks) {
  const queue = createWriteQueue({ onFailure: noop, onRetry: noop, onEmpty: noop });
  tasks.forEach((task) => queue.enqueue(task));
  return queue;
}

function createSlowTask(name, events) {
  return async () => {
    events.push(`start ${name}`);
    await new Promise((resolve) => setTimeout(resolve, 100));
    events.push(`end ${name}`);
  };
}

test('runs one task at a time when flushed twice', async () => {
  const events = [];
  const queue = createQueue(createSlowTask('a', events), createSlowTask('b', events));

  queue.flush();
  queue.flush();
  await jest.runAllTimersAsync();

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('runs no later task while one is failing', async () => {
  const laterTask = jest.fn();
  const queue = createQueue(() => Promise.reject(new Error('Disk is full.')), laterTask);

  await queue.flush();
  await queue.flush();

  expect(laterTask).not.toHaveBeenCalled();
});

test('doubles the retry delay from 1 second up to 30 seconds', async () => {
  const attemptSeconds = [];
  const queue = createQueue(() => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('Disk is full.');
  });

  await queue.flush();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('after clear, finishes the running task and then runs only new ones', async () => {
  const events = [];
  const queue = createQueue(createSlowTask('a', events), createSlowTask('b', events));
  queue.flush();
  await jest.advanceTimersByTimeAsync(50);

  queue.clear();
  queue.enqueue(createSlowTask('c', events));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['start a', 'end a', 'start c', 'end c']);
});
