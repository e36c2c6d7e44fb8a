/** MapView.web.tsx answers this protocol from the app's files. */
export function storedTileTemplate(folder: string): string {
  return `stored://${folder}/{z}/{x}/{y}.jpg`;
}
