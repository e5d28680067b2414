import * as v from 'valibot';

export const PREMIUM_KIND = { name: 'premium', schema: v.boolean(), isDeviceOnly: true };
