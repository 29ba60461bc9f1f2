import { File } from 'expo-file-system';

/** `saved` holds the bytes of each file that was added. */
export const gallery = { allowed: true, saved: [] };

export const requestPermissionsAsync = async () => ({ granted: gallery.allowed });

export const Asset = {
  async create(uri) {
    if (!gallery.allowed) throw new Error('Missing permission.');
    gallery.saved.push(await new File(uri).bytes());
  },
};
