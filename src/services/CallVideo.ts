/** The view fills its parent and shows the whole frame. */
export interface CallVideoProps {
  videoUrl: string;
}
