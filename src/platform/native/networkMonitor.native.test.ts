import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from './networkMonitor';

function emitNetworkState(isConnected, isInternetReachable) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({isConnected, isInternetReachable});
}

describe('createNetworkMonitor', () => {
  it('reports each change once and treats unknown reachability as online', () => {
    const monitor = createNetworkMonitor();
    const listener = jest.fn();
    const unsubscribe = monitor.subscribe(listener);
    monitor.monitorServer('https://notes.example.com');

    emitNetworkState(true, true);
    emitNetworkState(true, false);
    emitNetworkState(false, false);
    emitNetworkState(true, null);
    unsubscribe();
    emitNetworkState(false, null);

    expect(listener.mock.calls).toEqual([[false], [true]]);
    expect(monitor.isOnline()).toBe(false);
  });

  it("probes the current server's /health and keeps its subscribers when the server changes", () => {
    const monitor = createNetworkMonitor();
    const listener = jest.fn();
    monitor.subscribe(listener);

    monitor.monitorServer('https://a.example.com');
    monitor.monitorServer('https://a.example.com');
    monitor.monitorServer('https://b.example.com');
    emitNetworkState(false, false);

    expect(
      jest
        .mocked(NetInfo.configure)
        .mock.calls.map(([options]) => options.reachabilityUrl),
    ).toEqual(['https://a.example.com/health', 'https://b.example.com/health']);
    expect(NetInfo.addEventListener).toHaveBeenCalledTimes(2);
    expect(listener).toHaveBeenCalledWith(false);
  });
});
