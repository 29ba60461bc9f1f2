import { File } from 'expo-file-system';

import { clipBytes } from './clip-bytes';
import { phoneCamera } from './phone-camera';

/** VisionCamera's native `Recorder`, with the faults that real phones show. */
export class FakeRecorder {
  state = 'new';
  skippedMs = 0;

  constructor(output, settings) {
    if (settings.filePath?.startsWith('file:')) phoneCamera.misuses.push('a URL for a path');
    this.output = output;
    this.settings = settings;
    this.file = new File(`file://${settings.filePath}`);
    phoneCamera.recorders.push(this);
  }

  get recordedDuration() {
    if (this.state !== 'recording') return 0;
    return (this.frozenAtMs ?? performance.now() - this.startedAt + this.skippedMs) / 1000;
  }

  async startRecording(onFinished, onError) {
    if (this.state !== 'new') throw new Error('A recorder records once.');
    const { session, options, codec, mirrorMode } = this.output;
    if (!session?.isRunning)
      throw new Error('VideoOutput is not yet connected to the CameraSession!');
    Object.assign(this, { state: 'starting', onFinished, onError });
    this.shot = { ...options, codec, mirrorMode, device: session.device.id };
    if (phoneCamera.faults.has('never-starts')) return new Promise(() => {});
    await new Promise((resolve) => setTimeout(resolve, phoneCamera.startDelayMs));
    // Until it is closed, the file has no index.
    this.file.create({ intermediates: true });
    this.file.write('ftyp mdat');
    Object.assign(this, { state: 'recording', startedAt: performance.now() });
  }

  async stopRecording() {
    if (this.state === 'starting') return void phoneCamera.misuses.push('stop before start');
    if (this.state !== 'recording') throw new Error('Not currently recording!');
    if (!phoneCamera.faults.has('never-stops')) await this.finish('stopped');
  }

  /** Lets a test record for a long time at once. */
  skipAhead(ms) {
    this.skippedMs += ms;
  }

  freeze() {
    this.frozenAtMs = this.recordedDuration * 1000;
    phoneCamera.faults.add('never-stops');
  }

  async closeFile() {
    const durationMs = this.recordedDuration * 1000;
    this.state = 'closed';
    this.file.write(await clipBytes(durationMs));
  }

  async finish(reason) {
    await this.closeFile();
    this.onFinished(this.settings.filePath, reason);
  }

  /** An interrupted take reports failure, but its file usually plays. */
  async fail(message, { playable = true } = {}) {
    if (playable) await this.closeFile();
    this.state = 'closed';
    this.onError(new Error(message));
  }
}
