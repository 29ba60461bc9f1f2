/**
 * A fault in the edit or its files. Trying again cannot help, and the message is for the creator.
 * Any other error from a render is the machine's, and worth a retry.
 */
export class RenderRefusal extends Error {
  override readonly name = 'RenderRefusal';

  constructor(
    message: string,
    /** The file at fault, where there is one. */
    readonly uri?: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** A file of the edit, with the name that its creator knows it by, such as "Clip 2". */
export interface NamedFile {
  uri: string;
  path: string;
  name: string;
}

export const refusalOf = (file: NamedFile, reason: string, cause?: unknown): RenderRefusal =>
  new RenderRefusal(`${file.name} ${reason}.`, file.uri, { cause });
