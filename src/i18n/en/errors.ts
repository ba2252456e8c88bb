/** Keyed by the API's error `code`. */
export const errors = {
  offline: 'Needs connection',
  unreachable: 'The server cannot be reached. Check the connection.',
  timeout: 'The server took too long to answer.',
  invalid_credentials: 'Wrong email or password.',
  account_disabled: 'This account is disabled. Ask your administrator.',
  invalid_token: 'Your session has ended. Sign in again.',
  throttled: 'Too many attempts. Wait a few minutes and try again.',
  site_not_configured: 'An administrator has to finish setting up this site.',
  permission_denied: 'Only an administrator can do this.',
  not_found: 'The server does not have this item.',
  invalid_transition: 'Someone else has already changed this. Check its current state.',
  validation_failed: 'Some details were not accepted.',
  body_too_large: 'This is too large to send.',
  storage_failed: 'This phone’s storage is not available. Free some space and try again.',
  unknown: 'Something went wrong. Try again.',
};
