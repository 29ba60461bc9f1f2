/**
 * A fault in the edit or its files. Trying again cannot help, and the message is for the creator.
 * Any other error from a render is the machine's, and worth a retry.
 */
export class RenderRefusal extends Error {
  override readonly name = 'RenderRefusal';
}
