import * as Keychain from 'react-native-keychain';

const KEYCHAIN_OPTIONS = { service: 'ae.marsa.app.session' };

export const tokenStore = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword(KEYCHAIN_OPTIONS);
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await Keychain.setGenericPassword('session', token, {
      ...KEYCHAIN_OPTIONS,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearToken() {
    await Keychain.resetGenericPassword(KEYCHAIN_OPTIONS);
  },
};
