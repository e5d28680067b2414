import { createStore, type StoreApi, useStore } from 'zustand';

import { UnreadableDocument } from '@/formats/document';
import type { DocumentKind, Documents } from '@/types/document';

import { isSelected, readDocuments, type Selection, setAsideUnreadable } from './documents';
import { enqueueStorageTask, queueSave, type SaveOptions } from './save-queue';

export type LoadProblem = 'damaged' | 'newer' | 'failed';
export type LoadStatus = 'loading' | 'ready' | LoadProblem;
type SavedState<Data> = { status: LoadStatus; data: Data };

/** The part of a saved store that does not depend on its data. */
export type Loadable = {
  getState(): { status: LoadStatus };
  subscribe(listener: () => void): () => void;
  /** Reads the data unless it is already here, and tells whether it is ready. Never rejects. */
  load(): Promise<boolean>;
  /** Carries on without the documents that will not open. Their text stays in storage. */
  setAside(): Promise<void>;
};

export type SavedStore<Data> = Omit<StoreApi<SavedState<Data>>, 'setState'> &
  Pick<Loadable, 'load' | 'setAside'> & {
    /** Changes the data at once and saves it. Throws unless it has loaded. */
    update(change: (data: Data) => Data, options?: SaveOptions): void;
  };

/** How a store's data is laid out in documents. */
type Layout<Data, Stored> = Selection & {
  kind: DocumentKind<Stored>;
  fromDocuments(documents: ReadonlyMap<string, Stored>): Data;
  toDocuments(data: Data): ReadonlyMap<string, Stored>;
};

type OpenStore = {
  kind: DocumentKind;
  store: unknown;
  reset(status: LoadStatus, documents?: Documents): void;
};

/** Every store in use, by its selection's name. */
export const openStores = new Map<string, OpenStore>();

function createSavedStore<Data, Stored>(layout: Layout<Data, Stored>): OpenStore {
  const { kind, fromDocuments, toDocuments } = layout;
  const { setState, ...readable } = createStore<SavedState<Data>>(() => ({
    status: 'loading',
    data: fromDocuments(new Map()),
  }));
  let reading: Promise<Partial<SavedState<Data>>> | undefined;

  async function read(): Promise<Partial<SavedState<Data>>> {
    try {
      return { status: 'ready', data: fromDocuments(await readDocuments(kind, layout)) };
    } catch (error) {
      return { status: error instanceof UnreadableDocument ? error.reason : 'failed' };
    }
  }

  async function load(): Promise<boolean> {
    if (readable.getState().status !== 'ready') {
      const awaited = (reading ??= read());
      const result = await awaited;
      // Another caller may have applied it, or a restore made it stale.
      if (reading === awaited) {
        reading = undefined;
        setState(result);
      }
    }
    return readable.getState().status === 'ready';
  }

  const store: SavedStore<Data> = {
    ...readable,
    load,
    update(change, options) {
      const { status, data: previous } = readable.getState();
      if (status !== 'ready') throw new Error(`${layout.name} cannot change before it has loaded`);
      const data = change(previous);
      if (data === previous) return;
      const [before, after] = [toDocuments(previous), toDocuments(data)];
      for (const name of new Set([...after.keys(), ...before.keys()])) {
        if (before.get(name) !== after.get(name)) queueSave(kind, name, after.get(name), options);
      }
      setState({ data });
    },
    async setAside() {
      await enqueueStorageTask(() => setAsideUnreadable(kind, layout));
      await load();
    },
  };

  function reset(status: LoadStatus, documents: Documents = new Map()): void {
    reading = undefined;
    const own = [...documents].filter(([name]) => isSelected(layout, name));
    setState({ status, data: fromDocuments(new Map(own) as Map<string, Stored>) });
  }

  return { kind, store, reset };
}

function openStore<Data, Stored>(layout: Layout<Data, Stored>): SavedStore<Data> {
  const open = openStores.get(layout.name) ?? createSavedStore(layout);
  openStores.set(layout.name, open);
  return open.store as SavedStore<Data>;
}

export const documentName = (kind: DocumentKind, id?: string) =>
  id ? `${kind.name}:${id}` : kind.name;

/** Returns the cached store of one document. Saving the `defaultData` instance deletes it. */
export function getDocumentStore<Data>(
  kind: DocumentKind<Data>,
  defaultData: NoInfer<Data>,
  id?: string,
): SavedStore<Data> {
  const name = documentName(kind, id);
  return openStore({
    kind,
    name,
    fromDocuments: (documents) => documents.get(name) ?? defaultData,
    toDocuments: (data) => new Map(data === defaultData ? [] : [[name, data]]),
  });
}

/** The store of a group of documents, by their ids. A change writes only those that it replaced. */
export function savedGroup<Member>(
  kind: DocumentKind<Member>,
  ownerId?: string,
): SavedStore<Readonly<Record<string, Member>>> {
  const name = documentName(kind, ownerId);
  return openStore({
    kind,
    name,
    isGroup: true,
    fromDocuments: (documents) =>
      Object.fromEntries(
        [...documents].map(([full, member]) => [full.slice(name.length + 1), member]),
      ),
    toDocuments: (members) =>
      new Map(Object.entries(members).map(([id, member]) => [`${name}:${id}`, member])),
  });
}

/** A store's data, or the part that `select` picks. Until it has loaded, the data is empty. */
export function useSaved<Data>(store: SavedStore<Data>): Data;
export function useSaved<Data, Part>(store: SavedStore<Data>, select: (data: Data) => Part): Part;
export function useSaved<Data>(store: SavedStore<Data>, select = (data: Data): unknown => data) {
  return useStore(store, (state) => select(state.data));
}

/** Loads a store whose data can be recreated, quarantining its document if it is unreadable. */
export async function loadOrResetStore<Data>(store: SavedStore<Data>): Promise<Data> {
  if (!(await store.load())) await store.setAside();
  return store.getState().data;
}
