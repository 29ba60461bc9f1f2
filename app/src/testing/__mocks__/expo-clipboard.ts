let clipboard = '';

export const getStringAsync = async () => clipboard;

export async function setStringAsync(text) {
  clipboard = text;
  return true;
}
