async function dumpCollections(parent) {
  const collectionDumps = (await parent.listCollections()).map(async (collection) => {
    const documentDumps = (await collection.listDocuments()).map(async (reference) => ({
      [reference.path]: (await reference.get()).data(),
      ...(await dumpCollections(reference)),
    }));
    return Object.assign({}, ...(await Promise.all(documentDumps)));
  });
  return Object.assign({}, ...(await Promise.all(collectionDumps)));
}

/** Returns every document of every collection and subcollection, by path. */
export function dumpDatabase({ database }) {
  return dumpCollections(database.firestore);
}
