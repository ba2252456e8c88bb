import {createNavigationContainerRef} from '@react-navigation/native';

import type {StackParams} from '../types/routes';

export const navigationRef = createNavigationContainerRef<StackParams>();
