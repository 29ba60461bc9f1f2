import { zodResolver } from '@hookform/resolvers/zod';
import { postDetailsSchema, type PostDetails } from '@svs/api';
import { editFrameCount, editProblem, frameTimeMs } from '@svs/edit';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { askFirst } from '@/components/ask-first';
import { showNotice } from '@/components/notice';
import { changeDraft, type Draft } from '@/features/drafts';
import { leaveFor } from '@/utils/leave-screen';

import { postDraft, usePostOfDraft } from '../outbox';

const POST_AGAIN = {
  title: 'Post this again?',
  message: 'You have posted this draft before. This makes a second video.',
  agreeLabel: 'Post again',
};

/** The Publish form. Each change goes into the draft too, so leaving loses nothing. */
export function usePublishForm(draft: Draft) {
  const form = useForm<z.input<typeof postDetailsSchema>, unknown, PostDetails>({
    resolver: zodResolver(postDetailsSchema),
    defaultValues: draft.details,
  });
  const underWay = usePostOfDraft(draft.id)?.post;
  // The video may have been shortened since its cover was chosen.
  const coverMs = Math.min(
    draft.details.coverMs,
    frameTimeMs(Math.max(0, editFrameCount(draft.edit) - 1)),
  );

  const change = <Name extends keyof Draft['details']>(
    name: Name,
    value: Draft['details'][Name],
  ) => {
    form.setValue<keyof Draft['details']>(name, value, { shouldValidate: true });
    void changeDraft(draft.id, (current) => ({
      ...current,
      details: { ...current.details, [name]: value },
    }));
  };

  const posting = useMutation({
    mutationFn: form.handleSubmit(async (details) => {
      if (draft.postedVideoId !== null && !(await askFirst(POST_AGAIN))) return;
      await postDraft(draft, { ...details, coverMs });
      leaveFor('/profile');
    }),
    onError: () => showNotice("Your post couldn't be queued. Free some space and try again."),
  });

  const saveDraft = () =>
    changeDraft(draft.id, (current) => current).then(
      () => {
        showNotice('Draft saved.');
        leaveFor('/drafts');
      },
      // The store has said why.
      () => undefined,
    );

  return {
    details: { ...draft.details, coverMs },
    errors: form.formState.errors,
    /** Why it cannot be posted as it is. */
    obstacle:
      underWay && underWay.stage !== 'failed'
        ? 'This draft is being posted now.'
        : editProblem(draft.edit),
    busy: posting.isPending,
    change,
    post: () => posting.mutate(undefined),
    saveDraft,
  };
}
