export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}
