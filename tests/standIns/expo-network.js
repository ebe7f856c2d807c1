export const NetworkStateType = { WIFI: 'WIFI', ETHERNET: 'ETHERNET', CELLULAR: 'CELLULAR' };

export const useNetworkState = () => ({ type: NetworkStateType.WIFI, isConnected: true });
export const getIpAddressAsync = async () => '127.0.0.1';
