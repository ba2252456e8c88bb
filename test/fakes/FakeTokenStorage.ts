import type {TokenStorage} from '../../src/services/TokenStorage';

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  async loadToken() {
    return this.token;
  }

  async saveToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
