import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const AVC_SETTINGS = Uint8Array.of(1, 66, 0, 31, 255, 224, 0);

/** A real MP4 container of that length, whose one frame holds no picture. */
export async function clipBytes(durationMs: number): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(frames);
  await output.start();
  await frames.add(
    new EncodedPacket(Uint8Array.of(0, 0, 0, 1, 0x65), 'key', 0, durationMs / 1000),
    {
      decoderConfig: {
        codec: 'avc1.42001f',
        codedWidth: 720,
        codedHeight: 1280,
        description: AVC_SETTINGS,
      },
    },
  );
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}
