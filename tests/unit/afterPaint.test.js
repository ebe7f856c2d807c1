import { afterPaint } from '../../utils/afterPaint';

const frameCallbacks = [];
const beginFrame = () => frameCallbacks.splice(0).forEach((callback) => callback());
const finishFrame = () => jest.runAllTimers();

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
});

test('a job waits for a frame that begins after it was asked for, and runs once', () => {
  const [early, late] = [jest.fn(), jest.fn()];
  afterPaint(early);
  afterPaint(early);
  beginFrame();
  afterPaint(late);
  finishFrame();
  expect(early).toHaveBeenCalledTimes(1);
  expect(late).not.toHaveBeenCalled();

  beginFrame();
  finishFrame();
  expect(early).toHaveBeenCalledTimes(1);
  expect(late).toHaveBeenCalledTimes(1);
});

test('a job can be called off until it runs, even by one of the same frame', () => {
  const job = jest.fn();
  afterPaint(() => callOff());
  const callOff = afterPaint(job);
  beginFrame();
  finishFrame();
  expect(job).not.toHaveBeenCalled();
});
