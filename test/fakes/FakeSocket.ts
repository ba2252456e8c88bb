import {EventEmitter} from 'node:events';

import {act} from '@testing-library/react-native';

/** Replaces the socket.io-client socket. `emit` and `emitWithAck` record what the app sends. */
export class FakeSocket {
  private readonly serverEvents = new EventEmitter();

  active = true;
  on = this.serverEvents.on.bind(this.serverEvents);
  off = this.serverEvents.off.bind(this.serverEvents);
  emit = jest.fn();
  emitWithAck = jest.fn();
  timeout = () => this;
  disconnect = () => {
    this.serverEvents.emit('disconnect');
    this.serverEvents.removeAllListeners();
  };

  async receiveEvent(eventName: string, payload?: unknown) {
    await act(async () => {
      this.serverEvents.emit(eventName, payload);
      await jest.advanceTimersByTimeAsync(0);
    });
  }
}
