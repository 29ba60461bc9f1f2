let isAvailable: boolean | undefined;

/** A browser turns WebGL off where it distrusts the graphics driver. */
export function hasWebGl(): boolean {
  if (isAvailable === undefined) {
    const gl = document.createElement('canvas').getContext('webgl2');
    gl?.getExtension('WEBGL_lose_context')?.loseContext();
    isAvailable = gl !== null;
  }
  return isAvailable;
}
