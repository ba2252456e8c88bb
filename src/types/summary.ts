import type {IconName} from '../components/common/Icon';
import type {Tone} from '../constants/theme';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

/** The content of a row or notification, in the user's language. */
export interface Summary extends Appearance {
  title: string;
  detail: string;
}
