export const ACCOUNT_QUERY_KEY = ['account'];
export const REMOTE_CONFIG_QUERY_KEY = ['remoteConfig'];
