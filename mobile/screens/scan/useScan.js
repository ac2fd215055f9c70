import { MOST_SCAN_IMAGES } from "@novanta/rules/slips/scan-limits.js";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { scanSlip } from "@/interfaces/routes/editor";
import { haptics } from "@/utils/haptics";
import { formFile } from "./formFile";
import { shrink } from "./photos";

async function read({ images, text, signal }) {
    if (!images) return { slip: await scanSlip({ text, signal }), photos: [] };
    const photos = [];
    // One at a time: a decoded photo can take 200 MB.
    for (const image of images) photos.push(await shrink(image));
    const files = await Promise.all(photos.map(({ uri }) => formFile(uri)));
    return { slip: await scanSlip({ files, signal }), photos };
}

/** The `images` chosen so far and their reading, which ends in `onRead({ slip, photos })`. A failure keeps them. */
export function useScan(onRead) {
    const [images, setImages] = useState([]);
    const [error, setError] = useState(null);
    const request = useRef(null);
    const reading = useMutation({ mutationFn: read, gcTime: 0 });
    useEffect(() => () => request.current?.abort(), []);

    function fail(cause) {
        haptics.failure();
        setError(cause);
    }

    function send(content) {
        request.current = new AbortController();
        setError(null);
        reading.mutate({ ...content, signal: request.current.signal }, { onSuccess: onRead, onError: fail });
    }

    function keepImages(next) {
        setError(null);
        setImages(next);
    }

    /** Adds images from `source`. The first are read at once, unless they are the start of a slip `inParts`. */
    async function pick(source, { inParts = images.length > 0 } = {}) {
        const picked = await source(MOST_SCAN_IMAGES - images.length).catch(fail);
        if (!picked?.length) return;
        keepImages([...images, ...picked]);
        if (!inParts) send({ images: picked });
    }

    return {
        images,
        error,
        isReading: reading.isPending,
        pick,
        send,
        keepImages,
        cancel() {
            reading.reset();
            request.current.abort();
        },
    };
}
