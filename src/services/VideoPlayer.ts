export interface VideoPlayerProps {}
