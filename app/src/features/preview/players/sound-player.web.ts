import { ElementTransport } from './element-transport';
import type { SoundPlayer } from './sound-player';

export const openSoundPlayer = (uri: string): SoundPlayer => new ElementTransport(new Audio(), uri);
