import type {Site, Visit} from '../api/generated';
import {i18n} from '../i18n';
import {formatInstant, getSiteDay, toSiteTime, type SiteDay} from './siteTime';
import {joinDetails} from './text';

interface EvacuationListOptions {
  site: Site;
  nowMs: number;
  isOffline: boolean;
}

function compareUnitLabels(first: Visit, second: Visit): number {
  return first.unitLabel.localeCompare(second.unitLabel, i18n.language, {numeric: true});
}

function formatVisitor(visit: Visit, today: SiteDay): string {
  return joinDetails(
    visit.visitorName,
    i18n.t('common.unit', {label: visit.unitLabel}),
    visit.enteredAt &&
      i18n.t('shifts.evacuation.entered', {time: formatInstant(visit.enteredAt, today)}),
    visit.plateNorm,
  );
}

/** Formats `visits` as plain text in unit order. It leaves the app, so it has no document numbers. */
export function formatEvacuationList(
  visits: Visit[],
  {site, nowMs, isOffline}: EvacuationListOptions,
): string {
  const today = getSiteDay(nowMs, site.timezone);
  const headerLines = [
    joinDetails(i18n.t('shifts.evacuation.title'), site.name),
    toSiteTime(nowMs, site.timezone).format('D MMM YYYY HH:mm'),
    i18n.t('shifts.evacuation.total', {count: visits.length}),
  ];
  const visitorLines = [...visits]
    .sort(compareUnitLabels)
    .map((visit, index) => `${index + 1}. ${formatVisitor(visit, today)}`);
  const paragraphs = [
    headerLines.join('\n'),
    visitorLines.join('\n'),
    isOffline && i18n.t('shifts.evacuation.offline'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
