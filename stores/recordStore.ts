import AsyncStorage from "@react-native-async-storage/async-storage";
import { type StoreApi, type UseBoundStore, create } from "zustand";
import { useSessionStore } from "./session";

interface RecordStoreOptions {
  name: string;
  /** The stored format. Records of another version stay on disk and are not loaded. */
  version: number;
  survivesSignOut: boolean;
}

interface RecordState<Item> {
  /** The records of the signed-in account, keyed by id. */
  records: ReadonlyMap<string, Item>;
  isLoaded: boolean;
}

/** A write names its account, and does nothing when that account has signed out meanwhile. */
interface RecordStore<Item> {
  useStore: UseBoundStore<StoreApi<RecordState<Item>>>;
  /** Resolves after the load and all earlier writes. */
  readRecords: () => Promise<ReadonlyMap<string, Item>>;
  saveRecords: (userId: string | undefined, items: readonly Item[]) => Promise<void>;
  deleteRecords: (userId: string | undefined, ids: readonly string[]) => Promise<void>;
}

export const getUserId = (): string | undefined => useSessionStore.getState().user?.id;

const listKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/**
 * Creates a store with one AsyncStorage value per record. Unlike createPersistedStore, it changes
 * its state only after the write has succeeded, and a write leaves the other records untouched.
 */
export const createRecordStore = <Item extends { id: string }>({
  name,
  version,
  survivesSignOut,
}: RecordStoreOptions): RecordStore<Item> => {
  const useStore = create<RecordState<Item>>(() => ({ records: new Map(), isLoaded: false }));
  const buildKey = (userId: string, id: string): string => `${name}/v${version}/${userId}/${id}`;
  let lastOperation: Promise<unknown> = Promise.resolve();

  const runInOrder = <Result>(operation: () => Promise<Result> | Result): Promise<Result> => {
    const result = Promise.allSettled([lastOperation]).then(operation);
    lastOperation = result;
    return result;
  };

  const updateRecords = (
    userId: string | undefined,
    update: (records: Map<string, Item>, userId: string) => Promise<void>,
  ): Promise<void> =>
    runInOrder(async () => {
      if (!userId || userId !== getUserId()) {
        return;
      }
      const records = new Map(useStore.getState().records);
      await update(records, userId);
      if (userId === getUserId()) {
        useStore.setState({ records });
      }
    });

  const loadRecords = async (records: Map<string, Item>, userId: string): Promise<void> => {
    const keys = await listKeys(buildKey(userId, ""));
    // multiGet would fail every concurrent call for one unreadable value.
    await Promise.allSettled(
      keys.map(async (key) => {
        const item = JSON.parse((await AsyncStorage.getItem(key)) ?? "") as Item;
        records.set(item.id, item);
      }),
    );
  };

  const clearStorage = async (): Promise<void> => {
    const keys = await listKeys(`${name}/`);
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  };

  useSessionStore.subscribe(({ user }, { user: previousUser }) => {
    if (user?.id === previousUser?.id) {
      return;
    }
    useStore.setState(useStore.getInitialState());
    if (previousUser && !survivesSignOut) {
      void runInOrder(clearStorage);
    }
    if (user) {
      // A failed read must not block new records, which overwrite none of the unread ones.
      void updateRecords(user.id, loadRecords).finally(() => useStore.setState({ isLoaded: true }));
    }
  });

  return {
    useStore,
    readRecords: () => runInOrder(() => useStore.getState().records),
    // AsyncStorage refuses an empty batch.
    saveRecords: async (ownerId, items) => {
      if (items.length > 0) {
        await updateRecords(ownerId, (records, userId) => {
          items.forEach((item) => records.set(item.id, item));
          return AsyncStorage.multiSet(
            items.map((item) => [buildKey(userId, item.id), JSON.stringify(item)]),
          );
        });
      }
    },
    deleteRecords: async (ownerId, ids) => {
      if (ids.length > 0) {
        await updateRecords(ownerId, (records, userId) => {
          ids.forEach((id) => records.delete(id));
          return AsyncStorage.multiRemove(ids.map((id) => buildKey(userId, id)));
        });
      }
    },
  };
};
