export const LINK_PREFIX = 'paytide://';
