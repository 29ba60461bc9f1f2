export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

/** Cancelled, unless a test says what is picked with `mockResolvedValueOnce`. */
export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
