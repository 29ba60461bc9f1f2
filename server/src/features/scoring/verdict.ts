export const REVIEW_SCORE = 0.5;
export const REMOVAL_SCORE = 0.85;

export interface Verdict {
  status: 'live' | 'underReview' | 'removed';
  moderationScore: number | null;
}

/**
 * Words alone reach review and never removal, since they cannot be judged without their context. A
 * picture that could not be scored (null) waits for a moderator.
 */
export function verdictOf(pictureScore: number | null, hasReviewWords: boolean): Verdict {
  if (pictureScore === null) return { status: 'underReview', moderationScore: null };
  const moderationScore = Math.max(pictureScore, hasReviewWords ? REVIEW_SCORE : 0);
  if (moderationScore >= REMOVAL_SCORE) return { status: 'removed', moderationScore };
  return { status: moderationScore >= REVIEW_SCORE ? 'underReview' : 'live', moderationScore };
}

/** Keeps the score of all but the caption, so that a later caption can be scored in its place. */
export const withCaption = (score: number | null, captionHasReviewWords: boolean) => ({
  ...verdictOf(score, captionHasReviewWords),
  scoreWithoutCaption: captionHasReviewWords ? score : null,
});
