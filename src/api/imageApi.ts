import {baseApi} from './baseApi';

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const imageApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // Unlike Image's own loader, this refreshes the token and leaves no file after sign-out.
    getImageDataUri: build.query<string, string>({
      query: path => ({url: path, responseType: 'blob'}),
      transformResponse: readDataUri,
    }),
  }),
});
