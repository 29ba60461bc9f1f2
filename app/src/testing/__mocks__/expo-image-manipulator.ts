import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const imageOf = ({ width, height }) => ({
  width,
  height,
  release() {},
  async saveAsync({ format }) {
    const file = new File(Paths.cache, `${Math.random()}.${format}`);
    file.write(JSON.stringify({ width, height }));
    return { uri: file.uri, width, height };
  },
});

/** Here a photo is a file that holds its size as JSON. */
export const ImageManipulator = {
  manipulate(uri) {
    let size;
    const context = {
      resize: (wanted) => ((size = wanted), context),
      crop: (wanted) => ((size = wanted), context),
      renderAsync: async () => imageOf(size ?? JSON.parse(await new File(uri).text())),
      release() {},
    };
    return context;
  },
};
