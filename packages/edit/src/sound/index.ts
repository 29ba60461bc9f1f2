export * from './sound-plan';
export * from './sounds-at';
export * from './waveform';
