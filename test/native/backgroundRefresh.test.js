import { describe, expect, it, jest } from '@jest/globals';
import { createBackgroundFetch } from './support/backgroundFetch';
import { settle, startPhone } from './support/phone';

function start(os, appState, work) {
  const native = createBackgroundFetch();
  const phone = startPhone({
    os,
    appState,
    modules: { RNBackgroundFetch: native },
  });
  const {
    backgroundRefresh,
  } = require('../../src/services/native/backgroundRefresh');
  backgroundRefresh.start(work);
  return { native, phone };
}

describe.each([
  ['android', (phone, task) => phone.runHeadless('BackgroundFetch', task)],
  ['ios', (phone, task) => phone.emit('fetch', task)],
])('woken by %s', (os, wake) => {
  it('holds the task until the work is done', async () => {
    let endWork;
    const work = () => new Promise(resolve => (endWork = resolve));
    const { native, phone } = start(os, 'background', work);

    await wake(phone, { taskId: 'refresh' });
    expect(native.finish).not.toHaveBeenCalled();

    endWork();
    await settle();
    expect(native.finish).toHaveBeenCalledWith('refresh');
  });

  it('gives the task up when its time runs out', async () => {
    const work = jest.fn();
    const { native, phone } = start(os, 'background', work);

    await wake(phone, { taskId: 'refresh', timeout: true });

    expect(work).not.toHaveBeenCalled();
    expect(native.finish).toHaveBeenCalledWith('refresh');
  });
});

it('leaves the Android job that woke it alone, until the app is opened', async () => {
  const { native, phone } = start('android', 'background');
  expect(native.configure).not.toHaveBeenCalled();

  for (const state of ['active', 'background', 'active']) {
    await phone.enter(state);
  }
  expect(native.configure).toHaveBeenCalledTimes(1);
});

it('schedules the Android job at once when the app starts on screen', () => {
  expect(start('android', 'active').native.configure).toHaveBeenCalledTimes(1);
});
