import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

/** Reads the JSON records whose keys are this prefix and an id. A damaged one harms no other. */
export async function readStoredUnder<Stored>(prefix: string, schema: ZodType<Stored>) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const found = { whole: [] as Stored[], damagedIds: [] as string[] };
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    try {
      found.whole.push(schema.parse(JSON.parse(text ?? '')));
    } catch {
      found.damagedIds.push(key.slice(prefix.length));
    }
  }
  return found;
}
