import type {SiteSocket} from '../api/socket';
import type {PushMessage, PushService} from './PushService';

/** The subscriber list behind PushService.onMessage(). */
export class PushMessageEmitter {
  private readonly callbacks = new Set<(message: PushMessage) => void>();

  onMessage: PushService['onMessage'] = callback => {
    this.callbacks.add(callback);
    return () => this.callbacks.delete(callback);
  };

  emitMessage(message: PushMessage): void {
    this.callbacks.forEach(callback => callback(message));
  }

  forwardSocketEvents(socket: SiteSocket): void {
    socket.on('call_ringing', call => this.emitMessage({type: 'call', call}));
    socket.on('alert', alert => this.emitMessage({type: 'alert', alert}));
  }
}
