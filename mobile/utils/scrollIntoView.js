import { spacing } from "@/assets/themes/theme";

/** Scrolls `view` to the top of its ancestor `scrollView`, unless it is already fully visible. */
export function scrollIntoView(scrollView, view) {
    const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
    const { top, bottom } = view.getBoundingClientRect();
    if (top >= viewport.top && bottom <= viewport.bottom) return;
    const contentTop = scrollView.getInnerViewRef().getBoundingClientRect().top;
    scrollView.scrollTo({ y: top - contentTop - spacing.sm });
}
