import type { HttpsFunction, Request } from 'firebase-functions/https';

import type { Callable } from './callable';
import type { Dependencies } from './dependencies';
import type { Sweep } from './sweep';

export interface Endpoint {
  name: string;
  handle(request: Request, response: Parameters<HttpsFunction>[1], dependencies: Dependencies): Promise<void>;
}

/** The functions that one area deploys. */
export interface Area {
  callables?: Callable[];
  sweeps?: Sweep[];
  endpoints?: Endpoint[];
}
