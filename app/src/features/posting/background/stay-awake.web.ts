import type { QueuedPost } from '@svs/api/posting';

const askBeforeLeaving = (event: BeforeUnloadEvent) => event.preventDefault();

/** A closed tab uploads nothing until it is opened again, so the browser asks first. */
export function stayAwake(stages: readonly QueuedPost['stage'][]): void {
  const sending = stages.includes('preparing') || stages.includes('uploading');
  if (sending) window.addEventListener('beforeunload', askBeforeLeaving);
  else window.removeEventListener('beforeunload', askBeforeLeaving);
}

export const aboutToBeSuspended = (): boolean => false;
