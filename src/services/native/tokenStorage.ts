import * as Keychain from 'react-native-keychain';

import type {TokenStorage} from '../TokenStorage';

const service = 'app.lintel.desk.session';

export function createTokenStorage(): TokenStorage {
  return {
    async loadToken() {
      const credentials = await Keychain.getGenericPassword({service});
      return credentials ? credentials.password : null;
    },
    async saveToken(token) {
      // Readable while the phone is locked, which answering a call requires. Never in a backup.
      await Keychain.setGenericPassword('refreshToken', token, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async deleteToken() {
      await Keychain.resetGenericPassword({service});
    },
  };
}
