import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Book } from '../storage/book';
import type { Cursor, Page } from '../storage/paging';
import { useBook } from './context';

export interface Read<T> {
  /** Undefined until it has loaded. */
  data: T | undefined;
  error: unknown;
  retry(): void;
}

export interface PagedRead<Row> extends Read<Row[]> {
  /** The rows on show are about to change. */
  busy: boolean;
  loadMore(): void;
}

/** Starts the key of every read that a write outdates. */
export const liveKey = 'live';

/** Read again after each write, but only while its screen is in front: hidden screens cost nothing. */
export function useRead<T>(key: unknown[], read: (book: Book) => Promise<T>): Read<T> {
  const book = useBook();
  const enabled = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: [liveKey, ...key],
    queryFn: () => read(book),
    placeholderData: keepPreviousData,
    enabled,
  });
  return { data, error: enabled ? error : null, retry: () => void refetch() };
}

/** For what no write changes while it is on screen. */
export function useReadOnce<T>(key: unknown[], read: (book: Book) => Promise<T>): Read<T> {
  const book = useBook();
  const { data, error, refetch } = useQuery({ queryKey: key, queryFn: () => read(book) });
  return { data, error, retry: () => void refetch() };
}

export function usePages<Row, Next>(
  key: unknown[],
  read: (after: Next | null) => Promise<{ rows: Row[]; next: Next | null }>,
  enabled: boolean = true,
): PagedRead<Row> {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => read(pageParam as Next | null),
    initialPageParam: null as Next | null,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    enabled,
  });
  return {
    data: useMemo(() => data?.pages.flatMap(({ rows }) => rows), [data]),
    error,
    retry: () => void refetch(),
    busy: isFetching,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

export function usePagedRead<Row>(
  key: unknown[],
  read: (book: Book, after: Cursor | null) => Promise<Page<Row>>,
): PagedRead<Row> {
  const book = useBook();
  return usePages<Row, Cursor>([liveKey, ...key], (after) => read(book, after), useIsFocused());
}
