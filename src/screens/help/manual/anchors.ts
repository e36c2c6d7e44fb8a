/** What follows "#" in a link to this heading. It is GitHub's spelling, so a link works in docs/ too. */
export const anchorOf = (heading: string): string =>
  heading
    .toLowerCase()
    .replace(/[^\p{L}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');
