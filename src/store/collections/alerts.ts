import type {Alert} from '../../api/generated';
import {createFeed} from './createFeed';

export const alertFeed = createFeed<Alert>({resource: 'alerts'}, ({at}) => at);
