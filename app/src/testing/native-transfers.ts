import axios from 'axios';
import { File } from 'expo-file-system';

/** Expo's mock answers uploads and downloads by itself. These send them to the real server. */
export function sendTransfersForReal() {
  /** Each request's address and size. */
  const uploads = [];
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (url, options) {
    const bytes = Buffer.from(await this.bytes());
    uploads.push({ url, size: bytes.length });
    const { status, data } = await axios.request({
      url,
      method: options.httpMethod,
      headers: options.headers,
      signal: options.signal,
      data: bytes,
      responseType: 'text',
      validateStatus: null,
    });
    return { status, body: data, headers: {} };
  });
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file, { headers } = {}) => {
    file.write(
      new Uint8Array((await axios.get(url, { headers, responseType: 'arraybuffer' })).data),
    );
    return file;
  });
  return uploads;
}
