export const offline = {notSent: 'Sin enviar'};
