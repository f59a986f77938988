import NetInfo from '@react-native-community/netinfo';

/** Makes NetInfo probe our server; by default both it and Android probe Google's. */
export function configureReachability(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
}

export function subscribeToReconnection(listener: () => void): () => void {
  let wasReachable = true;
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    const isReachable = isInternetReachable === true;
    if (isReachable && !wasReachable) listener();
    wasReachable = isReachable;
  });
}
