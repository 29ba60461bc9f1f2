import { create } from 'zustand';

import { rememberedStore } from '@/utils/remembered-store';

export const usePlaybackChoices = rememberedStore('playback', { dataSaver: false });

/** A browser plays no sound until the page has been touched. */
export const useSilenced = create(() => ({ silenced: false }));
