import { createStore } from "@/utils/store";

/** The images selected on the Scan screen. A store, so that recovery can set them before the screen mounts. */
export const scanImages = createStore([]);
