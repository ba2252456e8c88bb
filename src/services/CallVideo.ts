export interface CallVideoProps {}
