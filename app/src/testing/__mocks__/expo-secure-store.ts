export const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const deleteItemAsync = async (key) => void keychain.delete(key);

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  keychain.set(key, value);
}
