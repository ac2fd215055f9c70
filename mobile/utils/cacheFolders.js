/** The folders of the phone's cache that hold a user's files. The pickers and the image editor name their own. */
export const CACHE_FOLDERS = {
    exports: "Exports",
    photos: "ImagePicker",
    shrunkPhotos: "ImageManipulator",
    imports: "DocumentPicker",
};
