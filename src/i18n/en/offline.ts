export const offline = {notSent: 'Not sent yet'};
