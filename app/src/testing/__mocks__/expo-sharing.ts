import { File } from 'expo-file-system';

/** The bytes of each file that was shared. */
export const shared = [];

export const shareAsync = async (uri) => void shared.push(await new File(uri).bytes());
