import fc from 'fast-check';

import { IDLE, nextCaptureState } from './capture-state';

const tap = { type: 'press', trigger: 'tap', timerSeconds: 0 };
const hold = { ...tap, trigger: 'hold' };
const release = { type: 'release' };
const started = { type: 'started' };
const second = { type: 'second-passed' };
const closed = { type: 'file-closed', ending: 'asked' };
const saved = { type: 'saved' };
const call = { type: 'end', ending: 'call' };

const after = (...events) => events.reduce(nextCaptureState, IDLE);

test.each([
  ['a second tap stops a take', [tap, started, tap], 'stopping'],
  ['letting go stops a held take', [hold, started, release], 'stopping'],
  ['holding over a tapped take leaves it running', [tap, started, hold, release], 'recording'],
  ['a stop before the start waits for it', [hold, release], 'starting'],
  ['and then takes effect', [hold, release, started], 'stopping'],
  ['a tap while saving starts the next take', [tap, started, tap, tap, closed, saved], 'starting'],
  ['but not a hold that has ended', [tap, started, tap, hold, closed, release, saved], 'idle'],
  ['nor a tap that a call follows', [tap, started, tap, tap, call, closed, saved], 'idle'],
  ['nothing resumes after a call', [tap, started, call, tap, closed, saved], 'idle'],
  ['a timer counts down', [{ ...tap, timerSeconds: 3 }, second, second], 'countdown'],
  ['and then starts', [{ ...tap, timerSeconds: 3 }, second, second, second], 'starting'],
  ['a tap cancels it', [{ ...tap, timerSeconds: 3 }, second, tap, second, second], 'idle'],
  [
    'a timed take needs no finger',
    [{ ...hold, timerSeconds: 1 }, second, started, release],
    'recording',
  ],
])('%s', (_name, events, phase) => {
  expect(after(...events).phase).toBe(phase);
});

test('the first reason for ending a take is the one reported', () => {
  const failure = { type: 'file-closed', ending: 'failed' };
  expect(after(tap, started, call, failure)).toMatchObject({ phase: 'saving', ending: 'call' });
});

test('whatever happens, a take stops only after it started and is idle only after a save', () => {
  const anyEvent = fc.constantFrom(tap, hold, release, started, second, closed, saved, call);
  fc.assert(
    fc.property(fc.array(anyEvent, { maxLength: 40, size: 'max' }), (events) => {
      events.reduce((state, event) => {
        const next = nextCaptureState(state, event);
        if (state.phase === 'starting' && next.phase === 'stopping') expect(event).toBe(started);
        if (state.phase !== 'idle' && next.phase === 'idle') expect(event).toBe(saved);
        return next;
      }, IDLE);
    }),
    { seed: 4 },
  );
});
