import {expect, test} from './support/fixtures';

const NOTE_TEXT = 'Lift B is out of service.';

test('shows a note to the next user, who confirms it at sign-in', async ({phone, site}) => {
  await phone.tapButton('Handover');
  await phone.tapButton('Leave a note');
  await phone.fillField('Note for the next shift', NOTE_TEXT);
  await phone.tapButton('Save note');
  await expect(phone.getButton('Save note')).toBeHidden();
  await phone.tapButton('Back');
  await phone.signOut();

  await phone.submitCredentials(site.accounts.secondStaffUser);
  await expect(phone.getText(NOTE_TEXT)).toBeVisible();
  await phone.tapButton('I have read it');

  await phone.tapButton('Handover');
  await expect(phone.getText(/^Read by /)).toBeVisible();
});

test('announces a new note on a phone that is already signed in', async ({phone, api}) => {
  await api.post('/shift-notes', {data: {text: NOTE_TEXT}});

  await expect(phone.page.getByText('1 unread shift note')).toBeVisible();
});
