import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";

/** Returns the log's loaded `days`, newest first. `markEndReached` loads one more month. */
export function usePainLogPages() {
  const { painLog } = useServices();
  const query = useInfiniteQuery({
    queryKey: ["painLog"],
    queryFn: ({ pageParam }) => painLog.readPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextMonth,
    // A cached list would read every month that was scrolled through again on the next visit.
    gcTime: 0,
  });
  const { data, fetchNextPage, hasNextPage, isError, isFetching } = query;
  const days = data?.pages.flatMap((page) => page.days) ?? [];
  const oldestDate = days.at(-1)?.localDate;

  // A list reports its end only once for each content height, but a save can add a month without
  // changing that height. So paging follows the date that was reached, and not the event itself.
  const [reachedDate, setReachedDate] = useState(null);

  useEffect(() => {
    const isAtEnd = reachedDate !== null && oldestDate >= reachedDate;
    if (isAtEnd && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [reachedDate, oldestDate, hasNextPage, isFetching, isError, fetchNextPage]);

  return { query, days, markEndReached: () => setReachedDate(oldestDate) };
}
