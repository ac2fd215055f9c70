import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { sendingSize } from "./photoSize";

const JPEG_QUALITY = 0.88;
const PORTRAIT = 3 / 4;

const failure = (reason) => Object.assign(new Error(reason), { reason });

const assetsOf = (picking, reason) =>
    picking.then(
        ({ assets }) => assets ?? [],
        () => Promise.reject(failure(reason)),
    );

/** Like `fromLibrary`, gives the images chosen, none if the user backed out, or fails with a `reason`. */
export async function fromCamera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw failure("camera_denied");
    return assetsOf(launchCameraAsync(), "camera_unavailable");
}

export function fromLibrary(selectionLimit) {
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit };
    return assetsOf(launchImageLibraryAsync(options), "not_an_image");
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
