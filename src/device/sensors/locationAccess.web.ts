/** A browser asks by itself when a watch starts, so only an earlier refusal is known here. */
export async function hasLocationAccess(_mayAsk: boolean): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied';
}
