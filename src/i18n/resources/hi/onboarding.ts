import type { Translation } from '..';

export const onboarding: Translation['onboarding'] = {};
