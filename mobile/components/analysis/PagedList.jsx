import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { Spinner } from "@/components/base";
import { usePageInsets } from "@/hooks/usePageInsets";

/** The items of an infinite query, which reads on as the end nears. Other props are FlashList's. */
export default function PagedList({ query, ...list }) {
    const { content } = usePageInsets();
    const scroller = useRef(null);
    const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
    useScrollToTop(scroller);

    return (
        <FlashList
            ref={scroller}
            data={data?.items ?? []}
            onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
            onEndReachedThreshold={1}
            ListFooterComponent={isFetchingNextPage ? <Spinner /> : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={content}
            {...list}
        />
    );
}
