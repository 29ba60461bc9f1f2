/** A browser encodes more slowly than most links upload. */
export const compressClip = async (uri: string): Promise<string> => uri;
