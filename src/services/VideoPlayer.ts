/** A muted HLS player that fills its parent and plays while it is mounted. */
export interface VideoPlayerProps {
  uri: string;
  /** Called several times a second during playback, and possibly during a stall. */
  onProgress(positionSeconds: number): void;
  /** Playback has stopped and does not resume without a remount. */
  onError(): void;
}
