import { Refusal, type DocumentPath, type User } from '@bulbit/domain';

import type { Reader } from './database';

/** Returns the document if it exists, and refuses when its `ownerField` names another user. */
export async function findOwnedDocument<T>(
  reader: Reader,
  path: DocumentPath<T>,
  ownerField: keyof NoInfer<T>,
  user: Pick<User, 'id'>,
): Promise<T | null> {
  const document = await reader.find(path);
  if (document && document[ownerField] !== user.id) throw new Refusal('forbidden');
  return document;
}

/** Like `findOwnedDocument`, and also refuses when the document is missing. */
export async function getOwnedDocument<T>(
  reader: Reader,
  path: DocumentPath<T>,
  ownerField: keyof NoInfer<T>,
  user: Pick<User, 'id'>,
): Promise<T> {
  const document = await findOwnedDocument(reader, path, ownerField, user);
  if (!document) throw new Refusal('not_found');
  return document;
}
