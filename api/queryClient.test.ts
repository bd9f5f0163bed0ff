import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { persistOptions, queryClient } from "./queryClient";

const readAfterRestart = async (queryKey) => {
  await persistQueryClientSave({ queryClient, ...persistOptions });
  const restartedClient = new QueryClient({ defaultOptions: queryClient.getDefaultOptions() });
  await persistQueryClientRestore({ queryClient: restartedClient, ...persistOptions });
  return restartedClient.getQueryData(queryKey);
};

test("data whose refetch failed survives a restart", async () => {
  queryClient.setQueryData(["events", "event-1"], { title: "Night Raid" });

  await queryClient.prefetchQuery({
    queryKey: ["events", "event-1"],
    queryFn: () => Promise.reject(new Error("offline")),
  });

  expect(await readAfterRestart(["events", "event-1"])).toEqual({ title: "Night Raid" });
});

test("a list is stored with its first page only", async () => {
  queryClient.setQueryData(["events", "mine"], {
    pages: ["first", "second"],
    pageParams: [undefined, "cursor"],
  });

  expect((await readAfterRestart(["events", "mine"])).pages).toEqual(["first"]);
});

test("a query that would exceed Android's value limit is the only one left out", async () => {
  const oneMegabyte = "λ".repeat(500_000);
  queryClient.setQueryData(["events", "latest"], oneMegabyte, { updatedAt: 3 });
  queryClient.setQueryData(["events", "large"], oneMegabyte, { updatedAt: 2 });
  queryClient.setQueryData(["events", "small"], "Night Raid", { updatedAt: 1 });

  expect(await readAfterRestart(["events", "latest"])).toHaveLength(500_000);
  expect(await readAfterRestart(["events", "large"])).toBeUndefined();
  expect(await readAfterRestart(["events", "small"])).toBe("Night Raid");
});
