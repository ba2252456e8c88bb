import type {CallLog} from '../../api/generated';
import type {Tone} from '../../constants/theme';
import {i18n} from '../../i18n';
import type {IconName} from '../common/Icon';

const APPEARANCES = {
  ringing: {icon: 'phone-ring-outline', tone: 'info'},
  active: {icon: 'phone-in-talk-outline', tone: 'info'},
  answered: {icon: 'phone-check-outline', tone: 'success'},
  declined: {icon: 'phone-cancel-outline', tone: 'warning'},
  missed: {icon: 'phone-missed-outline', tone: 'danger'},
} as const;

export function getCallAppearance(call: CallLog): {icon: IconName; tone: Tone; label: string} {
  const status = call.state === 'active' ? 'active' : (call.outcome ?? 'ringing');
  return {...APPEARANCES[status], label: i18n.t(`calls.outcome.${status}`)};
}
