export function getThreadId(requestId: string, proId: string): string {
  return `${requestId}:${proId}`;
}
