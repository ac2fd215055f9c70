import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { sendingSize } from "./photoSize";

const JPEG_QUALITY = 0.88;
const PORTRAIT = 3 / 4;

const createPickerError = (reason) => Object.assign(new Error(reason), { reason });

async function getAssets(resultPromise, failureReason) {
    try {
        return (await resultPromise).assets ?? [];
    } catch ({ code }) {
        // Before Android 10, launching the camera also requests the storage permission.
        throw createPickerError(code === "ERR_USER_REJECTED_PERMISSIONS" ? "camera_denied" : failureReason);
    }
}

/** Like `launchLibrary`, resolves to the selected images, or none on cancellation. An error has a `reason`. */
export async function launchCamera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw createPickerError("camera_denied");
    return getAssets(launchCameraAsync(), "camera_unavailable");
}

export function launchLibrary(selectionLimit) {
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit };
    return getAssets(launchImageLibraryAsync(options), "not_an_image");
}

async function asSmallJpeg(asset) {
    const size = sendingSize(asset);
    const context = ImageManipulator.manipulate(asset.uri);
    if (size.width < asset.width) context.resize({ width: size.width });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    context.release();
    image.release();
    return saved;
}

/** A picked image, ready to send. One that cannot be opened here, as HEIC in a browser, goes whole. */
export async function shrink(asset) {
    const { uri, width, height } = await asSmallJpeg(asset).catch(() => asset);
    return { uri, aspectRatio: width / height || PORTRAIT };
}
