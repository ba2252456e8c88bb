export interface CallMedia {}
