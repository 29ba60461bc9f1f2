import melaLights from './mela-lights';

export const SONGS = [melaLights];
