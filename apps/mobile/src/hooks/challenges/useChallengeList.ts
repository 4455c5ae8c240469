import type { Challenge } from '@moonlap/api-client';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useApi } from '../data/useApi';
import { defineLocalValue, useLocalValue } from '../data/useLocalValue';
import { useServices } from '../useServices';

export const CHALLENGES_QUERY_KEY = ['challenges'];

const challengeSchema: z.ZodType<Challenge> = z.object({
  id: z.string(),
  title: z.string(),
  icon: z.string(),
  days: z.number(),
  shared: z.boolean(),
  participants: z.number(),
  isOwn: z.boolean(),
  createdAt: z.string(),
});

/** The first page without a search, for use offline and while the list loads. */
const CACHED_FIRST_PAGE = defineLocalValue({
  key: 'challenges',
  schema: z
    .object({
      challenges: z.array(challengeSchema),
      joined: z.array(challengeSchema),
      fetchedAt: z.string(),
    })
    .nullable(),
  defaultValue: null,
});

export interface ChallengeList {
  /** Undefined until there is a response or a cached page. */
  challenges: Challenge[] | undefined;
  joined: Challenge[];
  fetchedAt: string | undefined;
  error: Error | null;
  isLoadingNextPage: boolean;
  loadNextPage(): void;
  reloadList(): Promise<unknown>;
}

export function useChallengeList(search: string): ChallengeList {
  const api = useApi();
  const isFocused = useIsFocused();
  const { clock } = useServices();
  const [cachedPage, setCachedPage] = useLocalValue(CACHED_FIRST_PAGE);

  const query = useInfiniteQuery({
    queryKey: [...CHALLENGES_QUERY_KEY, search],
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam: cursor }) {
      const page = await api.listChallenges({ search: search || undefined, cursor });
      if (search === '' && cursor === undefined) {
        setCachedPage({
          challenges: page.challenges,
          joined: page.joined,
          fetchedAt: clock.getNow().toISOString(),
        });
      }
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // The tab stays mounted. It makes no request while hidden, and reloads on return.
    subscribed: isFocused,
  });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  const pages = query.data?.pages;
  const cachedMatches = cachedPage?.challenges.filter(({ title }) =>
    title.toLowerCase().includes(search.toLowerCase()),
  );
  return {
    challenges: pages?.flatMap((page) => page.challenges) ?? cachedMatches,
    joined: (pages?.[0] ?? cachedPage)?.joined ?? [],
    fetchedAt: cachedPage?.fetchedAt,
    error: query.error,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage,
    reloadList: query.refetch,
  };
}
