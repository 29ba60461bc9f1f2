const askBeforeLeaving = (event: BeforeUnloadEvent) => event.preventDefault();

/** A closed tab uploads nothing until it is opened again, so the browser asks first. */
export function stayAwake(wanted: boolean): void {
  if (wanted) window.addEventListener('beforeunload', askBeforeLeaving);
  else window.removeEventListener('beforeunload', askBeforeLeaving);
}

export const aboutToBeSuspended = (): boolean => false;
