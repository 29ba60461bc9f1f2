import type { PostingPorts } from '@svs/api/posting';

import { changeDraft, findDraft } from '@/features/drafts';
import { api } from '@/features/session';
import { checkServer } from '@/features/session/reachability';

import { aboutToBeSuspended } from './background/stay-awake';
import { tellCreator } from './background/tell-creator';
import { outcomeMessage } from './post-wording';
import { forgetPost, savePost } from './stored-posts';
import { sendChunk } from './transport/send-chunk';
import { pause, untilServerAnswers } from './transport/waits';

export const devicePorts: Omit<PostingPorts, 'onChange'> = {
  save: savePost,
  forget: forgetPost,
  prepare: async (post, signal) =>
    (await import('@/features/on-demand')).preparing().prepareFiles(post, signal),
  call: async (method, url, data) => (await api.request({ method, url, data })).data,
  sendChunk,
  serverAnswers: checkServer,
  untilServerAnswers,
  pause,
  suspending: aboutToBeSuspended,
  async onSettled({ draftId }, video) {
    // On a full disk the mark is lost, but the post has still succeeded.
    if (findDraft(draftId))
      await changeDraft(draftId, (draft) => ({ ...draft, postedVideoId: video.id })).catch(
        () => undefined,
      );
    tellCreator(outcomeMessage(video));
  },
};
