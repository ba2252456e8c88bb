import {EventEmitter} from 'node:events';

import {act} from '@testing-library/react-native';

/** Replaces the socket.io-client socket. `emit` and `emitWithAck` record what the app sends. */
export class FakeSocket {
  private readonly serverEvents = new EventEmitter();

  active = true;
  connected = false;
  io = new EventEmitter();
  on = this.serverEvents.on.bind(this.serverEvents);
  off = this.serverEvents.off.bind(this.serverEvents);
  emit = jest.fn();
  emitWithAck = jest.fn();
  timeout = () => this;
  connect = jest.fn();

  disconnect() {
    if (this.connected) {
      this.emitServerEvent('disconnect');
    }
    return this;
  }

  async receiveEvent(eventName: string, payload?: unknown) {
    await act(async () => {
      this.emitServerEvent(eventName, payload);
      await jest.advanceTimersByTimeAsync(0);
    });
  }

  private emitServerEvent(eventName: string, payload?: unknown) {
    if (eventName === 'connect' || eventName === 'disconnect') {
      this.connected = eventName === 'connect';
    }
    this.serverEvents.emit(eventName, payload);
  }
}
