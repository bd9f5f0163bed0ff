import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages } from "./queryClient";
import type { Field } from "./schema";

export const useField = (fieldId: string): UseQueryResult<Field> =>
  useQuery({
    queryKey: ["fields", fieldId],
    queryFn: () =>
      sendRequest((client) => client.GET("/fields/{fieldId}", { params: { path: { fieldId } } })),
  });

export const useMyFields = (): UseInfiniteQueryResult<Field[]> =>
  useInfiniteQuery({
    queryKey: ["fields", "mine"],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) => client.GET("/me/fields", { params: { query: { cursor } } })),
    ...cursorPagination,
    select: flattenPages,
  });
