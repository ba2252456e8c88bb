import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import type {NewVisitRequest, Visit, VisitConflict} from '../../api/generated';
import type {ParkingConflict} from '../../utils/parkingStatus';
import {BottomSheet, type BottomSheetProps} from '../common/BottomSheet';
import type {IconName} from '../common/Icon';
import {DenyListWarning} from './DenyListWarning';
import {ParkingWarning} from './ParkingWarning';

const PARKING_CONFLICT_ICONS: Record<ParkingConflict, IconName> = {
  no_space: 'car-off',
  time_mismatch: 'clock-alert-outline',
  unconfirmed: 'cloud-question-outline',
};

/** The request fields with which the user proceeds despite a conflict. */
export type ConflictOverride = Pick<
  NewVisitRequest,
  'acceptedParkingIssue' | 'denyListOverrideNote'
>;

interface ConflictSheetProps {
  conflict: Partial<VisitConflict> | undefined;
  times: Pick<Visit, 'startAt' | 'endAt'>;
  /** What the sheet shows until there is a conflict. */
  initialSheet?: Omit<BottomSheetProps, 'onClose'>;
  onOverride(override: ConflictOverride): Promise<unknown>;
  onClose(): void;
}

/**
 * Warns about a deny list match or a parking conflict. Successive warnings share one BottomSheet,
 * because iOS cannot present a modal while it dismisses another.
 */
export function ConflictSheet({
  conflict,
  times,
  initialSheet,
  onOverride,
  onClose,
}: ConflictSheetProps): ReactElement | undefined {
  const {t} = useTranslation();
  const {denyListReasons, parkingIssue} = conflict ?? {};
  const denyListForm = useFormik({
    initialValues: {note: ''},
    validationSchema: yup.object({note: yup.string().trim().required(t('denyList.noteRequired'))}),
    onSubmit: ({note}) => onOverride({denyListOverrideNote: note.trim()}),
  });
  if (denyListReasons) {
    return (
      <BottomSheet
        icon="account-cancel-outline"
        tone="danger"
        title={t('denyList.title')}
        hasUnsavedInput={denyListForm.dirty}
        onClose={onClose}>
        <DenyListWarning reasons={denyListReasons} form={denyListForm} onClose={onClose} />
      </BottomSheet>
    );
  }
  if (parkingIssue) {
    return (
      <BottomSheet
        icon={PARKING_CONFLICT_ICONS[parkingIssue]}
        tone="warning"
        title={t(`parking.conflict.${parkingIssue}.title`)}
        onClose={onClose}>
        <ParkingWarning
          conflict={parkingIssue}
          startAt={times.startAt}
          endAt={times.endAt}
          onSaveWithoutParking={() => onOverride({acceptedParkingIssue: parkingIssue})}
          onClose={onClose}
        />
      </BottomSheet>
    );
  }
  return initialSheet && <BottomSheet {...initialSheet} onClose={onClose} />;
}
