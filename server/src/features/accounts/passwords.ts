import { hash, verify } from '@node-rs/argon2';

/** Keyboards encode some letters in different ways. The library's default is Argon2id, 19 MiB. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long without a hash as with one, so the time does not tell which accounts exist. */
export async function passwordMatches(password: string, passwordHash?: string | null) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
