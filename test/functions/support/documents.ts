import type { TestServer } from './servers';

/** Reads every collection that the database lists, so a collection added later is included. */
export async function readAllDocuments({ database }: TestServer) {
  const collections = await database.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .map((snapshot) => ({
      path: snapshot.ref.path,
      data: snapshot.data(),
      updateTime: snapshot.updateTime.valueOf(),
    }));
}

export function containsAny(value: unknown, texts: string[]) {
  const json = JSON.stringify(value).toLowerCase();
  return texts.some((text) => json.includes(text.toLowerCase()));
}

/** Returns the paths of the documents whose path or data contains one of `texts`. */
export async function findPathsContaining(server: TestServer, texts: string[]) {
  const documents = await readAllDocuments(server);
  return documents.filter((document) => containsAny(document, texts)).map(({ path }) => path);
}
