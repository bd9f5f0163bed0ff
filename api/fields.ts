import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, invalidateResources, queryClient } from "./queryClient";
import type { Field, FieldInput } from "./schema";
import { useCreationId } from "./useCreationId";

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

/** Updates `fieldId`, or creates a field when it is undefined. */
export const useSaveField = (fieldId?: string): UseMutationResult<Field, Error, FieldInput> => {
  const creationId = useCreationId();
  return useMutation({
    mutationFn: (body) =>
      sendRequest((client) =>
        fieldId
          ? client.PUT("/fields/{fieldId}", { params: { path: { fieldId } }, body })
          : client.POST("/fields", { body: { ...body, id: creationId } }),
      ),
    onSuccess: (field) => {
      queryClient.setQueryData(["fields", field.id], field);
      void invalidateResources("fields", "events", "weather");
    },
  });
};

export const useDeleteField = (fieldId: string): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.DELETE("/fields/{fieldId}", { params: { path: { fieldId } } }),
      ),
    // The caller leaves the screen before the refetch of the deleted field answers 404.
    onSuccess: () => void invalidateResources("fields", "events"),
  });
