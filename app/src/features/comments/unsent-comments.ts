import { create } from 'zustand';

/** By video. They outlive the sheet, which goes whenever the list beneath it is replaced. */
const useUnsent = create<Record<string, { text: string; writerId?: string }>>(() => ({}));

/** What this person has typed under a video and not yet sent, even before they signed in. */
export function useUnsentComment(videoId: string, userId: string | undefined) {
  const unsent = useUnsent((byVideo) => byVideo[videoId]);
  const setText = (text: string) => useUnsent.setState({ [videoId]: { text, writerId: userId } });
  return {
    text: unsent && (unsent.writerId ?? userId) === userId ? unsent.text : '',
    setText,
    /** Leaves whatever was typed while it was on its way. */
    clearSent(sent: string) {
      if (useUnsent.getState()[videoId]?.text === sent) setText('');
    },
  };
}
