import { MOST_SCAN_IMAGES } from "@novanta/rules/slips/scan-limits.js";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { scanSlip } from "@/interfaces/routes/editor";
import { haptics } from "@/utils/haptics";
import { useStore } from "@/utils/store";
import { formFile } from "./formFile";
import { launchWithBackup } from "./imageRecovery";
import { shrink } from "./photos";
import { scanImages } from "./scanImages";

/** HTTP statuses of a refusal that the same content would get again. */
const PERMANENT_STATUSES = [413, 415, 422];

export const isPermanentError = (error) => PERMANENT_STATUSES.includes(error?.status);

async function read({ images, text, signal }) {
    if (!images) return { slip: await scanSlip({ text, signal }), photos: [] };
    const photos = [];
    // One at a time: a decoded photo can take 200 MB.
    for (const image of images) photos.push(await shrink(image));
    const files = await Promise.all(photos.map(({ uri }) => formFile(uri)));
    return { slip: await scanSlip({ files, signal }), photos };
}

/**
 * The `images` chosen so far and their reading, which ends in `onRead({ slip, photos })`. A failure keeps them, except
 * for a single image that is refused permanently: it would make every later upload fail too.
 */
export function useScan(onRead) {
    const images = useStore(scanImages);
    const [error, setError] = useState(null);
    const request = useRef(null);
    const reading = useMutation({ mutationFn: read, gcTime: 0 });
    useEffect(() => () => request.current?.abort(), []);
    useEffect(() => () => scanImages.set([]), []);

    function fail(cause) {
        haptics.failure();
        setError(cause);
        if (isPermanentError(cause) && scanImages.get().length === 1) scanImages.set([]);
    }

    function send(content) {
        request.current = new AbortController();
        setError(null);
        reading.mutate({ ...content, signal: request.current.signal }, { onSuccess: onRead, onError: fail });
    }

    function setImages(nextImages) {
        setError(null);
        scanImages.set(nextImages);
    }

    /** Appends the images that `launchPicker(limit)` returns, and uploads them at once unless `inParts`. */
    async function pickImages(launchPicker, { inParts = images.length > 0 } = {}) {
        const pickedImages = await launchWithBackup(() => launchPicker(MOST_SCAN_IMAGES - images.length)).catch(fail);
        if (!pickedImages?.length) return;
        setImages([...images, ...pickedImages]);
        if (!inParts) send({ images: pickedImages });
    }

    return {
        images,
        error,
        isReading: reading.isPending,
        pickImages,
        send,
        setImages,
        cancel() {
            reading.reset();
            request.current.abort();
        },
    };
}
