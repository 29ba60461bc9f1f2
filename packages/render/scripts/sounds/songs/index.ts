import bonusLevel from './bonus-level';
import chaiBreak from './chai-break';
import courtyardChorus from './courtyard-chorus';
import eveningYaman from './evening-yaman';
import firstRain from './first-rain';
import gullyCypher from './gully-cypher';
import heavySet from './heavy-set';
import kaveriMorning from './kaveri-morning';
import melaLights from './mela-lights';
import neonMile from './neon-mile';
import nightDrive from './night-drive';
import nineNights from './nine-nights';
import paperBoats from './paper-boats';
import runway from './runway';
import slowSunday from './slow-sunday';
import streetKuthu from './street-kuthu';
import summit from './summit';
import tiptoe from './tiptoe';

/** In the picker's order on a new server, which opens with a mix of styles. */
export const SONGS = [
  melaLights,
  neonMile,
  chaiBreak,
  firstRain,
  gullyCypher,
  streetKuthu,
  runway,
  summit,
  nineNights,
  slowSunday,
  tiptoe,
  eveningYaman,
  heavySet,
  courtyardChorus,
  nightDrive,
  kaveriMorning,
  paperBoats,
  bonusLevel,
];
