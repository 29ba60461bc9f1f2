import { findEffect, overlayLabel, type Lane, type LaneItem } from '@svs/edit';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Type from 'lucide-react-native/icons/type';

import type { Draft } from '@/features/drafts';

/** Each colour is dark enough for small white text. */
export const LANE_LOOKS: Record<Lane, { icon: LucideIcon; color: string; noun: string }> = {
  overlays: { icon: Type, color: '#8F5410', noun: 'text and stickers' },
  effects: { icon: Sparkles, color: '#5B45B0', noun: 'effects' },
  soundEffects: { icon: AudioLines, color: '#13695F', noun: 'sound effects' },
  voiceOvers: { icon: Mic, color: '#2B6A2F', noun: 'voice-overs' },
};
export const MUSIC_COLOR = '#1D4A86';

export function laneItemName(item: LaneItem, { sounds }: Draft): string {
  if ('kind' in item) return overlayLabel(item);
  if ('soundId' in item) return sounds[item.soundId]?.title ?? 'Sound effect';
  return 'uri' in item ? 'Voice-over' : (findEffect(item.id)?.name ?? item.id);
}
