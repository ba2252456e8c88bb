import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectPendingPackages} from '../../store/collections/packages';
import {useAppSelector} from '../../store/hooks';
import type {PackageFormValues} from '../../utils/packageForm';
import {filterByTrackingNumber} from '../../utils/packageList';
import {Notice} from '../common/Notice';

/** Warns if a pending package other than `packageId` has the form's tracking number. */
export function DuplicatePackageNotice({packageId}: {packageId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {values} = useFormikContext<PackageFormValues>();
  const packages = useAppSelector(selectPendingPackages);
  const duplicate = filterByTrackingNumber(packages, values.trackingNumber).find(
    ({id}) => id !== packageId,
  );

  return duplicate ? (
    <Notice tone="warning" message={t('packageForm.duplicate', {unit: duplicate.unitLabel})} />
  ) : null;
}
