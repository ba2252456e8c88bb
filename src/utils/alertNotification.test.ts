import {buildAlert} from '../../test/factories/alerts';
import {buildAlertText} from './alertNotification';

it('omits the name of a visitor who entered', () => {
  const alert = buildAlert({kind: 'visitor_entry', subjectName: 'Mateo Díaz', location: 'Lobby'});

  expect(buildAlertText(alert)).toEqual({title: 'Visitor entered', body: 'Lobby'});
});

it('omits the name and unit of a deny list match', () => {
  const alert = buildAlert({
    kind: 'incident_raised',
    incidentKind: 'deny_list_match',
    incidentSubjectType: 'visit',
    subjectName: 'Mateo Díaz',
    location: '1204',
  });

  expect(buildAlertText(alert)).toEqual({
    title: 'Visitor on the deny list',
    body: 'Open Lintel to see the details.',
  });
});

it('omits the free text of a reported incident', () => {
  const alert = buildAlert({
    kind: 'incident_raised',
    incidentKind: 'manual',
    subjectName: 'Mateo Díaz refuses to leave',
    location: 'Unit 1204',
  });

  expect(buildAlertText(alert)).toEqual({
    title: 'Reported incident',
    body: 'Open Lintel to see the details.',
  });
});
