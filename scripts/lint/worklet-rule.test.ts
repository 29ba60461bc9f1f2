import { RuleTester } from 'eslint';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import typescript from 'typescript-eslint';
import { afterAll, describe, it } from 'vitest';

import { workletRule } from './worklet-rule';

const folder = mkdtempSync(path.join(tmpdir(), 'worklet-rule-'));
mkdirSync(path.join(folder, 'src'));
writeFileSync(
  path.join(folder, 'src/maths.ts'),
  `export function safe(x: number) { 'worklet'; return x; }
   export const alsoSafe = (x: number) => { 'worklet'; return x; };
   export const ordinary = (x: number) => x;`,
);
afterAll(() => rmSync(folder, { recursive: true }));

const filename = path.join(folder, 'src/screen.tsx');
const allows = (name, code) => ({ name, code, filename });
const refuses = (name, culprit, code) => ({
  ...allows(name, code),
  errors: [{ messageId: 'ordinaryCode', data: { name: culprit } }],
});

Object.assign(RuleTester, { describe, it });
new RuleTester({ languageOptions: { parser: typescript.parser } }).run('worklets', workletRule, {
  valid: [
    allows(
      'prepared values',
      `import { FRAME_MS } from '@svs/edit';
       const f = ({ look, zoom, stops }) => (frame, render) => {
         'worklet';
         render(() => look.effect.makeShaderWithChildren([], [frame.texture()]));
         zoom.set(Math.min(stops.indexOf(1), FRAME_MS));
       };`,
    ),
    allows(
      'handing back to the JS thread',
      `import { scheduleOnRN } from 'react-native-worklets';
       function done() {}
       const f = (onTap) => Gesture.Tap().onEnd(() => { scheduleOnRN(onTap); scheduleOnRN(done); });`,
    ),
    allows(
      'a gesture that runs on the JS thread',
      `const f = (onTap) => Gesture.Tap().onEnd(() => onTap()).runOnJS(true);`,
    ),
    allows(
      'other worklets, here or imported',
      `import { safe } from './maths';
       import { alsoSafe as renamed } from '@/maths';
       function local() { 'worklet'; }
       useDerivedValue(() => safe(renamed(local())));`,
    ),
  ],
  invalid: [
    refuses(
      'the edit package',
      'framePlan',
      `import { framePlan } from '@svs/edit'; function f() { 'worklet'; framePlan(); }`,
    ),
    refuses(
      'an ordinary function of the app',
      'ordinary',
      `import { ordinary } from './maths'; useAnimatedStyle(() => ({ top: ordinary(1) }));`,
    ),
    refuses(
      'a prop called from a gesture',
      'onTap',
      `const f = (onTap) => Gesture.Tap().maxDelay(1).onEnd(() => onTap?.());`,
    ),
    refuses(
      'a method of a captured object',
      'player',
      `const f = (player) => Gesture.Pan().onUpdate((event) => player.seek(event.x));`,
    ),
    refuses(
      'an ordinary function passed as a callback',
      'double',
      `const double = (x) => x * 2; useDerivedValue(() => [1].map(double));`,
    ),
    refuses(
      "a state setter in an animation's callback",
      'setDone',
      `const [, setDone] = useState(); withTiming(1, {}, () => setDone(true));`,
    ),
  ],
});
