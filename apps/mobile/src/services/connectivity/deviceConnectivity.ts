import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './connectivity';

// By default NetInfo probes a third-party host. The app's own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
