import NetInfo from '@react-native-community/netinfo';

// Left alone, the library checks the connection by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls the listener soon, and at every change. Returns the function that stops listening. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true));
}
