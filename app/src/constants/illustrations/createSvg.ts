/** Wraps `elements` in the root that every illustration shares: a 64 grid and a 2 px round stroke. */
export function createSvg(elements: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64" fill="none" stroke="#1A1A18" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${elements}</svg>`;
}
